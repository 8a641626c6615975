/** The scripts that run inside a rendered page. They are text, because Hermes keeps no source. */
import type { RenderedPage } from '@/services/page-renderer';
import { LIMITS } from '@/utils/limits';
import { parseWebUrl } from '@/utils/web-url';

const MESSAGE_PREFIX = 'bowerbird-snapshot ';
const POLL_INTERVAL_MS = 500;
const STABLE_POLL_COUNT = 4;
const MAX_POLL_COUNT = 16;

/** A hidden page must not show a dialog. */
export const DISABLE_DIALOGS_SCRIPT = `
window.alert = window.confirm = window.prompt = window.print = function () {};
true;`;

/** Scrolls to the end, which loads further entries, and posts the document once its text is stable. */
export const SNAPSHOT_SCRIPT = `
(function () {
    var pollCount = 0;
    var stableCount = 0;
    var lastLength = -1;
    var timer = setInterval(function () {
        var root = document.documentElement;
        var length = root.textContent.length;
        var isStable = length === lastLength && document.readyState === 'complete';
        stableCount = isStable ? stableCount + 1 : 0;
        lastLength = length;
        pollCount += 1;
        window.scrollTo(0, root.scrollHeight);
        if (stableCount < ${STABLE_POLL_COUNT} && pollCount < ${MAX_POLL_COUNT}) return;
        clearInterval(timer);
        var html = root.outerHTML.slice(0, ${LIMITS.pageByteCount});
        window.ReactNativeWebView.postMessage('${MESSAGE_PREFIX}' + location.href + '\\n' + html);
    }, ${POLL_INTERVAL_MS});
})();
true;`;

/** Returns `null` for any other message, since the page's own scripts can post too. */
export function parseSnapshotMessage(message: string): RenderedPage | null {
    const urlEndIndex = message.indexOf('\n');
    if (!message.startsWith(MESSAGE_PREFIX) || urlEndIndex < 0) return null;
    const finalUrl = message.slice(MESSAGE_PREFIX.length, urlEndIndex);
    const html = message.slice(urlEndIndex + 1, urlEndIndex + 1 + LIMITS.pageByteCount);
    return parseWebUrl(finalUrl) ? { html, finalUrl } : null;
}
