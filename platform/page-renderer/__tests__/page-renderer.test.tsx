import { act, render, screen } from '@testing-library/react-native';
import { createPageRenderer } from '@/platform/page-renderer/page-renderer';

jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

const PAGE_URL = 'https://ridges.example/walks';
const HIDDEN = { includeHiddenElements: true };

function getWebView() {
    return screen.getByTestId('hidden-web-view', HIDDEN);
}

function postMessage(data: string) {
    return act(() => getWebView().props.onMessage({ nativeEvent: { data } }));
}

/** Opens one window and requests a page. `result` resolves to the page or to the error. */
async function startRendering() {
    const { Host, renderPage } = createPageRenderer();
    const controller = new AbortController();
    const result = renderPage(PAGE_URL, controller.signal).catch((error: Error) => error);
    const window = await render(<Host />);
    return { Host, controller, result, window };
}

test('resolves with the snapshot and ignores the messages of the page', async () => {
    const { result } = await startRendering();

    await postMessage('{"event":"ready"}');
    await postMessage('bowerbird-snapshot https://ridges.example/moved\n<p>Text</p>');

    expect(await result).toEqual({ finalUrl: 'https://ridges.example/moved', html: '<p>Text</p>' });
});

test('rejects for an HTTP error page', async () => {
    const { result } = await startRendering();

    await act(() => getWebView().props.onHttpError({ nativeEvent: { statusCode: 404 } }));

    expect(await result).toMatchObject({ message: expect.stringContaining('status 404') });
});

test('removes the web view when the request is aborted', async () => {
    const { controller } = await startRendering();

    await act(async () => controller.abort());

    expect(screen.queryByTestId('hidden-web-view', HIDDEN)).toBeNull();
});

test('follows web URLs and no link to an app', async () => {
    await startRendering();

    const urls = [PAGE_URL, 'itms-apps://app/1', 'intent://open', 'tel:123'];
    const { onShouldStartLoadWithRequest } = getWebView().props;

    expect(urls.filter((url) => onShouldStartLoadWithRequest({ url }))).toEqual([PAGE_URL]);
});

test('loads a page in one of two windows, and in the other when that one closes', async () => {
    const { Host, window: firstWindow } = await startRendering();

    const secondWindow = await render(<Host />);
    expect(firstWindow.queryByTestId('hidden-web-view', HIDDEN)).toBeNull();
    await secondWindow.unmount();

    expect(firstWindow.queryByTestId('hidden-web-view', HIDDEN)).not.toBeNull();
});
