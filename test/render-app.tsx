import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import noop from 'lodash/noop';
import once from 'lodash/once';
import type { ComponentType } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createApp } from '@/app/create-app';
import { getRuntime } from '@/app/get-runtime';
import type { WindowProps } from '@/services/window-manager';
import type { Store } from '@/stores/db/store';
import { addCleanup } from './cleanup';
import { createTestServices, type TestServices } from './create-test-services';
import { FakePager } from './fakes/pager';

const PHONE_WIDTH = 390;
const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

interface RenderAppOptions {
    /** Pass the services of a closed app to launch it again. */
    services?: TestServices;
    width?: number;
    /** Fills the library before the first screen reads it. */
    seedStore?(store: Store): Promise<unknown>;
}

export function resizeWindow(width: number) {
    const layout = { x: 0, y: 0, width, height: 844 };
    return fireEvent(screen.getByTestId('window'), 'layout', { nativeEvent: { layout } });
}

/** Mounts one window. `screen` queries the newest window; the result queries this one. */
export async function renderWindow(
    App: ComponentType<WindowProps>,
    width = PHONE_WIDTH,
    windowProps: WindowProps = {}
) {
    const window = await render(
        <SafeAreaInsetsContext value={PHONE_INSETS}>
            <App {...windowProps} />
        </SafeAreaInsetsContext>
    );
    await resizeWindow(width);
    return window;
}

/** Starts a process without a window. It is closed after the current test. */
export function launchApp(testServices: TestServices) {
    const services = { ...testServices, Pager: FakePager };
    const App = createApp(services);
    const closeApp = once(async () => {
        await cleanup();
        await getRuntime(services).then((runtime) => runtime.stop(), noop);
    });
    addCleanup(closeApp);
    return { App, closeApp, getRuntime: () => getRuntime(services) };
}

/** Launches the whole app in one window, and resolves when the Library screen is mounted. */
export async function renderApp(options: RenderAppOptions = {}) {
    const { services = createTestServices(), width, seedStore } = options;
    const { App, closeApp, getRuntime } = launchApp(services);
    const runtime = await getRuntime();
    await seedStore?.(runtime.store);
    const window = await renderWindow(App, width);
    return { App, closeApp, runtime, services, store: runtime.store, window };
}

/** Waits for the button with this screen-reader label, and presses it. */
export async function pressButton(name: string | RegExp) {
    await fireEvent.press(await screen.findByRole('button', { name }));
}

/** Opens the drawer of a phone-sized window, and presses the row whose label starts with `label`. */
export async function pressDrawerRow(label: string) {
    await pressButton('Open menu');
    await pressButton(new RegExp(`^${label}(,|$)`));
}
