import type { Services } from '@/services/services';
import { type Runtime, startRuntime } from './runtime';

const runtimes = new WeakMap<Services, Promise<Runtime>>();

/** Returns the one runtime of `services`. The first call starts it, as does one after a failure. */
export function getRuntime(services: Services): Promise<Runtime> {
    let runtime = runtimes.get(services);
    if (!runtime) {
        runtime = startRuntime(services);
        runtime.catch(() => runtimes.delete(services));
        runtimes.set(services, runtime);
    }
    return runtime;
}
