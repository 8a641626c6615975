/** Usage: npm run test:simulation -- [HISTORY_COUNT] [SEED] */
import fc from 'fast-check';
import { historyArbitrary } from './history';
import { runHistory } from './run-history';

const REPORT_INTERVAL = 250;

const [historyCount = 10_000, seed = Date.now()] = process.argv.slice(2).map(Number);
let passedCount = 0;
let isShrinking = false;

const property = fc.asyncProperty(historyArbitrary, async (history) => {
    await runHistory(history).catch((error) => {
        isShrinking = true;
        throw error;
    });
    if (isShrinking || ++passedCount % REPORT_INTERVAL !== 0) return;
    console.log(`${passedCount} histories passed`);
});

fc.assert(property, { numRuns: historyCount, seed }).then(() =>
    console.log(`All ${historyCount} histories of seed ${seed} passed`)
);
