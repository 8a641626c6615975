import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useSetAtom } from 'jotai';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { getLauncher } from '@/app/get-runtime';
import { resetInitialStateAtom } from '@/app/navigation/initial-state';
import type { Runtime } from '@/app/runtime';
import { RuntimeProvider } from '@/app/runtime-provider';
import { useObservableState } from '@/hooks/use-observable-state';
import { RecoveryScreen } from '@/lib/recovery/screens/recovery-screen';
import type { Services } from '@/services/services';
import { NewerDatabaseError } from '@/stores/db/migrate';
import { ErrorBoundary } from './error-boundary';
import { FailureScreen } from './failure-screen';

interface RuntimeGateProps {
    services: Services;
    children: ReactNode;
}

/** Mounts `children` once the library is open, or says why it cannot be opened. */
export function RuntimeGate({ services, children }: RuntimeGateProps): ReactElement | null {
    const launcher = getLauncher(services);
    const launch = useObservableState(launcher);
    const resetInitialState = useSetAtom(resetInitialStateAtom);

    useEffect(() => {
        if (launch.status !== 'starting') hideSplashScreen();
    }, [launch.status]);

    /** A cached query error, or the window's initial screen, would throw the error again. */
    function prepareRetry({ queryClient }: Runtime): void {
        void queryClient.resetQueries();
        resetInitialState();
    }

    switch (launch.status) {
        case 'starting':
            return null;
        case 'started':
            return (
                <RuntimeProvider runtime={launch.runtime}>
                    <ErrorBoundary onRetry={() => prepareRetry(launch.runtime)}>
                        {children}
                    </ErrorBoundary>
                </RuntimeProvider>
            );
        case 'corrupt':
            return (
                <RecoveryScreen
                    platform={services.device.platform}
                    onRestore={launcher.restoreLibrary}
                    onOpenAnyway={launch.canOpen ? launcher.openCorruptDatabase : undefined}
                />
            );
        case 'failed':
            return launch.error instanceof NewerDatabaseError ? (
                <FailureScreen failure="newerDatabase" />
            ) : (
                <FailureScreen
                    failure="databaseUnavailable"
                    onRetry={() => void launcher.getRuntime()}
                />
            );
    }
}
