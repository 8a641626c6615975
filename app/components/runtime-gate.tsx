import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { getRuntime } from '@/app/get-runtime';
import type { Runtime } from '@/app/runtime';
import { RuntimeProvider } from '@/app/runtime-provider';
import type { Services } from '@/services/services';
import { NewerDatabaseError } from '@/stores/db/migrate';
import { logError } from '@/utils/log-error';
import { ErrorBoundary } from './error-boundary';
import { FailureScreen } from './failure-screen';

type Startup =
    | { status: 'starting' }
    | { status: 'started'; runtime: Runtime }
    | { status: 'failed'; error: unknown };

interface RuntimeGateProps {
    services: Services;
    children: ReactNode;
}

/** Mounts `children` once the library is open, or says why it cannot be opened. */
export function RuntimeGate({ services, children }: RuntimeGateProps): ReactElement | null {
    const [startup, setStartup] = useState<Startup>({ status: 'starting' });

    useEffect(() => {
        if (startup.status !== 'starting') {
            hideSplashScreen();
            return;
        }
        getRuntime(services).then(
            (runtime) => setStartup({ status: 'started', runtime }),
            (error: unknown) => {
                logError('Opening the library', error);
                setStartup({ status: 'failed', error });
            }
        );
    }, [services, startup.status]);

    if (startup.status === 'starting') return null;
    if (startup.status === 'started') {
        const { runtime } = startup;
        return (
            <RuntimeProvider runtime={runtime}>
                {/* A failed query would throw its cached error again. */}
                <ErrorBoundary onRetry={() => runtime.queryClient.resetQueries()}>
                    {children}
                </ErrorBoundary>
            </RuntimeProvider>
        );
    }
    if (startup.error instanceof NewerDatabaseError) {
        return <FailureScreen failure="newerDatabase" />;
    }
    return (
        <FailureScreen
            failure="databaseUnavailable"
            onRetry={() => setStartup({ status: 'starting' })}
        />
    );
}
