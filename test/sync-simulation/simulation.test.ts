import fc from 'fast-check';
import { historyArbitrary } from './history';
import { runHistory } from './run-history';

test('devices converge on the expected state in random histories', async () => {
    await fc.assert(fc.asyncProperty(historyArbitrary, runHistory), { numRuns: 40, seed: 1 });
}, 180_000);
