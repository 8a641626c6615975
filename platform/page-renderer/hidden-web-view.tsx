import noop from 'lodash/noop';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { RenderedPage } from '@/services/page-renderer';
import { parseWebUrl } from '@/utils/web-url';
import { DISABLE_DIALOGS_SCRIPT, parseSnapshotMessage, SNAPSHOT_SCRIPT } from './page-scripts';

/** The library hands a URL outside its whitelist to other apps, so the whitelist takes every URL. */
const ALL_ORIGINS = ['*'];

interface HiddenWebViewProps {
    url: string;
    onRendered(page: RenderedPage): void;
    onFailure(reason: string): void;
}

export function HiddenWebView({ url, onRendered, onFailure }: HiddenWebViewProps): ReactElement {
    return (
        <View aria-hidden style={styles.container}>
            <WebView
                testID="hidden-web-view"
                source={{ uri: url }}
                incognito
                mediaPlaybackRequiresUserAction
                allowsInlineMediaPlayback
                mediaCapturePermissionGrantType="deny"
                // With a handler, neither platform opens the requested window itself.
                onOpenWindow={noop}
                originWhitelist={ALL_ORIGINS}
                onShouldStartLoadWithRequest={(request) => parseWebUrl(request.url) !== null}
                injectedJavaScriptBeforeContentLoaded={DISABLE_DIALOGS_SCRIPT}
                injectedJavaScriptBeforeContentLoadedForMainFrameOnly={false}
                injectedJavaScript={SNAPSHOT_SCRIPT}
                onMessage={({ nativeEvent }) => {
                    const page = parseSnapshotMessage(nativeEvent.data);
                    if (page) onRendered(page);
                }}
                onError={({ nativeEvent }) => onFailure(nativeEvent.description)}
                onHttpError={({ nativeEvent }) => onFailure(`status ${nativeEvent.statusCode}`)}
                onContentProcessDidTerminate={() => onFailure('the content process terminated')}
                onRenderProcessGone={() => onFailure('the render process terminated')}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    // A page loads further entries only in a viewport of a realistic size.
    container: { position: 'absolute', width: 390, height: 800, opacity: 0, pointerEvents: 'none' },
});
