import { existsSync } from 'node:fs';
import path from 'node:path';
import { type Browser, chromium } from 'playwright-core';
import { startPreviewServer } from '@/dev/server/preview-server';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromiumPath(): string {
    const directories = (process.env.PATH ?? '').split(path.delimiter);
    const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
        directories.map((directory) => path.join(directory, command))
    );
    const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
    if (!chromiumPath) throw new Error('No Chromium is on PATH. Set CHROMIUM_PATH to its binary.');
    return chromiumPath;
}

export function launchBrowser(): Promise<Browser> {
    return chromium.launch({
        executablePath: findChromiumPath(),
        args: ['--font-render-hinting=none'],
    });
}

/** Runs `task` against the preview at PREVIEW_URL, or else against one started for it. */
export async function runWithPreview(task: (previewUrl: string) => Promise<void>): Promise<void> {
    if (process.env.PREVIEW_URL) return task(process.env.PREVIEW_URL);
    const server = await startPreviewServer({ port: 0, isOutputShown: false });
    try {
        await task(server.url);
    } finally {
        server.stop();
    }
}
