import '@/global.css';
import type { ComponentType, ReactElement } from 'react';
import { ToastHost } from '@/components/ui/toast-host';
import type { Services } from '@/services/services';
import { ErrorBoundary } from './components/error-boundary';
import { WindowRoot } from './components/window-root';
import { AppNavigation } from './navigation/app-navigation';

/** Returns the root component. Call it once per process, and mount the result once per window. */
export function createApp(services: Services): ComponentType {
    return function App(): ReactElement {
        return (
            <WindowRoot device={services.device}>
                <ErrorBoundary>
                    <AppNavigation />
                    <ToastHost clock={services.clock} />
                </ErrorBoundary>
            </WindowRoot>
        );
    };
}
