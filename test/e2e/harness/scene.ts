import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import type { PreviewOptions } from './preview-page';

const SCENE_DIRECTORY = path.resolve(__dirname, '../scenes');

/** A screen or state to take a screenshot of. Each file in scenes/ exports `scenes: Scene[]`. */
export interface Scene extends PreviewOptions {
    /** In kebab case. The screenshot's name is the file's name followed by this one. */
    name: string;
    /** Leads from the launch screen to the state, and waits until that is visible. */
    arrange?(page: Page): Promise<unknown>;
}

export function loadScenes(): Scene[] {
    return readdirSync(SCENE_DIRECTORY).flatMap((fileName) => {
        const { scenes }: { scenes: Scene[] } = require(path.join(SCENE_DIRECTORY, fileName));
        const featureName = path.parse(fileName).name;
        return scenes.map((scene) => ({ ...scene, name: `${featureName}-${scene.name}` }));
    });
}

/** Resolves when fonts and visible images have loaded and the DOM has stopped changing. */
export async function waitUntilSettled(page: Page): Promise<void> {
    await page.evaluate(async () => {
        const quietDurationMs = 350;
        // A spinner or a shimmer never stops.
        const deadline = performance.now() + 4000;
        let lastChangeTime = performance.now();
        const observer = new MutationObserver(() => {
            lastChangeTime = performance.now();
        });
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });

        const isSettled = (): boolean =>
            performance.now() - lastChangeTime > quietDurationMs &&
            document.fonts.status === 'loaded' &&
            [...document.images].every((image) => image.complete || image.loading === 'lazy');
        while (!isSettled() && performance.now() < deadline) {
            await new Promise((resolve) => setTimeout(resolve, 50));
        }
        observer.disconnect();
    });
}
