import type { Services } from '@/services/services';
import { createLauncher, type Launcher } from './launcher';
import type { Runtime } from './runtime';

const launchers = new WeakMap<Services, Launcher>();

/** Returns the one launcher of `services`. The first call starts the runtime. */
export function getLauncher(services: Services): Launcher {
    const launcher = launchers.get(services) ?? createLauncher(services);
    launchers.set(services, launcher);
    return launcher;
}

/** Returns the one runtime of `services`. The first call starts it, as does one after a failure. */
export function getRuntime(services: Services): Promise<Runtime> {
    return getLauncher(services).getRuntime();
}
