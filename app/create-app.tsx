import '@/global.css';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { ToastHost } from '@/components/ui/toast-host';
import type { Services } from '@/services/services';
import type { WindowProps } from '@/services/window-manager';
import { RuntimeGate } from './components/runtime-gate';
import { WindowRoot } from './components/window-root';
import { getRuntime } from './get-runtime';
import { AppNavigation } from './navigation/app-navigation';

/** Returns the root component. Call it once per process, and mount the result once per window. */
export function createApp(services: Services): ComponentType<WindowProps> {
    void preventAutoHideAsync();
    // The database opens while the first window is laid out. `RuntimeGate` handles a failure.
    void getRuntime(services);

    return function App(windowProps: WindowProps): ReactElement {
        return (
            <WindowRoot device={services.device}>
                <services.pageRenderer.Host />
                <RuntimeGate services={services}>
                    <AppNavigation {...windowProps} />
                    <ToastHost />
                </RuntimeGate>
            </WindowRoot>
        );
    };
}
