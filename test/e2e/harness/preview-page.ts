import type { Browser, Page } from 'playwright-core';
import type { LibraryName } from '@/dev/browser/library-loader';
import { MAX_ACTION_FONT_SCALE, MAX_BAR_FONT_SCALE } from '@/theme/typography';

const ACTION_TIMEOUT_MS = 15_000;
const START_TIMEOUT_MS = 180_000;
const TABLET_MIN_WIDTH = 700;

export interface PreviewOptions {
    /** Default: `sample`. */
    library?: LibraryName;
    /** The app fills a viewport of this size. Default: 390 by 844. */
    width?: number;
    height?: number;
    scheme?: 'light' | 'dark';
    language?: string;
    /** 2 is 200% text. */
    textScale?: number;
    /** Default: `true`, which makes transitions instant. */
    isMotionReduced?: boolean;
    /** Further URL parameters, such as `{ network: 'offline' }` or `{ panel: 'shown' }`. */
    parameters?: Record<string, string>;
    /** Console errors that are part of the tested behavior. */
    expectedErrors?: RegExp[];
}

function getDefaultHeight(width: number): number {
    if (width < 360) return 568;
    return width < TABLET_MIN_WIDTH ? 844 : 820;
}

/** Resolves when the preview has loaded its library, also after a reload. */
export async function waitForPreview(page: Page): Promise<void> {
    await page.waitForFunction(() => window.preview !== undefined, null, {
        timeout: START_TIMEOUT_MS,
    });
}

/** Rejects with the first console error or uncaught exception, and never resolves. */
function rejectOnPageError(page: Page, expectedErrors: RegExp[]): Promise<never> {
    return new Promise((_resolve, reject) => {
        function reportError(text: string): void {
            if (expectedErrors.some((pattern) => pattern.test(text))) return;
            reject(new Error(`The page logged an error: ${text}`));
        }
        page.on('pageerror', (error) => reportError(error.stack ?? error.message));
        page.on('console', (message) => {
            if (message.type() !== 'error') return;
            reportError(`${message.text()} (${message.location().url.slice(0, 100)})`);
        });
    });
}

async function loadPreview(page: Page, previewUrl: string, options: PreviewOptions): Promise<void> {
    const { library = 'sample', language = 'en', textScale = 1, parameters } = options;
    // tsx wraps named functions in `__name`, which callbacks of `page.evaluate` then call.
    await page.context().addInitScript('globalThis.__name = (target) => target;');
    const query = new URLSearchParams({
        library,
        language,
        frame: 'fill',
        panel: 'hidden',
        ...parameters,
    });
    await page.goto(`${previewUrl}?${query}`, { timeout: START_TIMEOUT_MS });
    if (textScale !== 1) {
        // react-native-web ignores `maxFontSizeMultiplier`, so the app's two limits are repeated.
        const content = `
            .device-frame { text-size-adjust: ${textScale * 100}% }
            .text-large-title, [data-testid=selection-header] { text-size-adjust: ${Math.min(textScale, MAX_BAR_FONT_SCALE) * 100}% }
            [role=toolbar] { text-size-adjust: ${Math.min(textScale, MAX_ACTION_FONT_SCALE) * 100}% }`;
        await page.addStyleTag({ content });
    }
    await waitForPreview(page);
}

/**
 * Opens the preview in a new browser context, which has its own library, and runs `task` on it.
 * Rejects as soon as the page logs an error.
 */
export async function runOnPreviewPage<Result>(
    session: { browser: Browser; previewUrl: string },
    options: PreviewOptions,
    task: (page: Page) => Promise<Result>
): Promise<Result> {
    const { width = 390, height = getDefaultHeight(width), isMotionReduced = true } = options;
    const context = await session.browser.newContext({
        viewport: { width, height },
        deviceScaleFactor: width < TABLET_MIN_WIDTH ? 2 : 1,
        // Chromium applies `text-size-adjust` only on a mobile device.
        isMobile: true,
        hasTouch: true,
        colorScheme: options.scheme,
        reducedMotion: isMotionReduced ? 'reduce' : 'no-preference',
        permissions: ['clipboard-read', 'clipboard-write'],
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    try {
        const page = await context.newPage();
        return await Promise.race([
            rejectOnPageError(page, options.expectedErrors ?? []),
            loadPreview(page, session.previewUrl, options).then(() => task(page)),
        ]);
    } finally {
        await context.close();
    }
}
