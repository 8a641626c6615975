import { Mutex } from 'async-mutex';
import noop from 'lodash/noop';
import { isCorruptionError, watchForCorruption } from '@/lib/recovery/corruption';
import { type RestoreSource, replaceDatabase } from '@/lib/recovery/replace-database';
import type { Services } from '@/services/services';
import { logError } from '@/utils/log-error';
import { createObservableState, type ObservableState } from '@/utils/observable-state';
import { type Runtime, startRuntime } from './runtime';

type LaunchState =
    | { status: 'starting' }
    | { status: 'started'; runtime: Runtime }
    /** `canOpen` is false when the database already fails while it is opened. */
    | { status: 'corrupt'; canOpen: boolean; error: unknown }
    | { status: 'failed'; error: unknown };

/** Starts the process's one runtime, and stops it when SQLite reports corruption. */
export interface Launcher extends ObservableState<LaunchState> {
    /** Starts the runtime again after a failure, but rejects while the database is corrupt. */
    getRuntime(): Promise<Runtime>;
    /** Starts on the corrupt database, and ignores its corruption until the process ends. */
    openCorruptDatabase(): Promise<void>;
    /** Quarantines the corrupt database, and starts on an empty one. */
    restoreLibrary(source: RestoreSource): Promise<void>;
}

export function createLauncher(services: Services): Launcher {
    const [state, setState] = createObservableState<LaunchState>({ status: 'starting' });
    const watchedServices = {
        ...services,
        databaseFile: watchForCorruption(services.databaseFile, stopCorruptRuntime),
    };
    const recoveryMutex = new Mutex();
    let launch = launchRuntime(watchedServices);
    let databaseClosed = Promise.resolve();

    function launchRuntime(runtimeServices: Services): Promise<Runtime> {
        const started = startRuntime(runtimeServices);
        started.then(
            (runtime) => setState({ status: 'started', runtime }),
            (error: unknown) => {
                logError('Opening the library', error);
                if (isCorruptionError(error))
                    setState({ status: 'corrupt', canOpen: false, error });
                else setState({ status: 'failed', error });
            }
        );
        return started;
    }

    function stopCorruptRuntime(error: unknown): void {
        const current = state.getState();
        if (current.status !== 'started') return;
        logError('Reading the database', error);
        setState({ status: 'corrupt', canOpen: true, error });
        databaseClosed = current.runtime
            .stop()
            .catch((stopError) => logError('Stopping the runtime', stopError));
    }

    /** Every window shows the recovery screen, so only the first choice among them counts. */
    async function leaveCorruptState(prepareServices: () => Promise<Services>): Promise<void> {
        await recoveryMutex.runExclusive(async () => {
            if (state.getState().status !== 'corrupt') return;
            await databaseClosed;
            launch = launchRuntime(await prepareServices());
            // `launchRuntime` publishes a failure as the next state.
            await launch.catch(noop);
        });
    }

    return {
        ...state,
        getRuntime() {
            const current = state.getState();
            if (current.status === 'corrupt') return Promise.reject(current.error);
            if (current.status === 'failed') {
                setState({ status: 'starting' });
                launch = launchRuntime(watchedServices);
            }
            return launch;
        },
        openCorruptDatabase: () => leaveCorruptState(async () => services),
        restoreLibrary: (source) =>
            leaveCorruptState(async () => {
                await replaceDatabase(services, source);
                return watchedServices;
            }),
    };
}
