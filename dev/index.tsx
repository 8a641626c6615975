import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { createApp } from '@/app/create-app';
import { createBrowserServices } from './browser/browser-services';
import { clockOffsetDaysSetting } from './browser/clock';
import { FONT_ASSETS } from './browser/font-assets';
import { loadLibrary } from './browser/library-loader';
import { showStartMessage } from './browser/start-message';
import { PreviewPage } from './panel/preview-page';
import { WindowRow } from './panel/window-row';
import { createPreviewControls } from './preview-controls';

async function startApp(): Promise<void> {
    const services = await createBrowserServices();
    await Promise.all([loadLibrary(services), loadFonts(FONT_ASSETS)]);
    // On a device, the user leaves the app to change the date.
    clockOffsetDaysSetting.subscribe(services.appLifecycle.reenterForeground);

    const App = createApp(services);
    const controls = createPreviewControls(services);
    registerRootComponent(() => (
        <PreviewPage controls={controls}>
            <WindowRow services={services} App={App} />
        </PreviewPage>
    ));
    window.preview = controls;
}

startApp().catch((error: unknown) => {
    showStartMessage(`The preview did not start. ${error}`);
    console.error(error);
});
