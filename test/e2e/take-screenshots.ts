import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';
import { z } from 'zod';
import { writeContactSheet } from './harness/contact-sheet';
import { runOnPreviewPage } from './harness/preview-page';
import { launchBrowser, runWithPreview } from './harness/preview-session';
import { loadScenes, type Scene, waitUntilSettled } from './harness/scene';

const OUTPUT_DIRECTORY = 'screenshots';

const { values, positionals: nameFilters } = parseArgs({
    allowPositionals: true,
    options: {
        width: { type: 'string' },
        scheme: { type: 'string', default: 'light' },
        language: { type: 'string' },
        'large-text': { type: 'boolean', default: false },
        sheet: { type: 'string' },
    },
});
const widths = z.array(z.coerce.number().positive()).optional().parse(values.width?.split(','));
const schemes = z.array(z.enum(['light', 'dark'])).parse(values.scheme.split(','));

/** Returns the scene once for each width and scheme, with the options in its name. */
function getVariants(scene: Scene): Scene[] {
    const { language, 'large-text': isTextLarge } = values;
    return (widths ?? [undefined]).flatMap((width) =>
        schemes.map((scheme) => ({
            ...scene,
            name: [scene.name, width, scheme, language, isTextLarge && 'large-text']
                .filter(Boolean)
                .join('-'),
            scheme,
            width: width ?? scene.width,
            textScale: isTextLarge ? 2 : scene.textScale,
        }))
    );
}

async function captureScene(page: Page, scene: Scene, imagePath: string): Promise<void> {
    try {
        await scene.arrange?.(page);
        // Scenes find controls by their English labels, so the language changes afterwards.
        if (values.language) {
            await page.evaluate(
                (language) => window.preview.settings.language.setValue(language),
                values.language
            );
        }
        // The control under the last click would keep its hovered look.
        await page.mouse.move(0, 0);
        await waitUntilSettled(page);
    } finally {
        // After a failure the screenshot shows how far the scene got.
        await page.screenshot({ path: imagePath });
    }
}

async function takeScreenshots(scenes: Scene[], previewUrl: string): Promise<void> {
    const browser = await launchBrowser();
    const imagePaths: string[] = [];
    for (const scene of scenes) {
        const imagePath = `${OUTPUT_DIRECTORY}/${scene.name}.png`;
        try {
            await runOnPreviewPage({ browser, previewUrl }, scene, (page) =>
                captureScene(page, scene, imagePath)
            );
            imagePaths.push(imagePath);
            console.log(imagePath);
        } catch (error) {
            console.error(`${scene.name} failed: ${error}`);
            process.exitCode = 1;
        }
    }
    if (values.sheet && imagePaths.length > 0) {
        const sheetPath = `${OUTPUT_DIRECTORY}/${values.sheet}.png`;
        await writeContactSheet(browser, imagePaths, sheetPath);
        console.log(sheetPath);
    }
    await browser.close();
}

const scenes = loadScenes().filter(
    ({ name }) => nameFilters.length === 0 || nameFilters.some((filter) => name.includes(filter))
);
if (scenes.length === 0) throw new Error(`No scene name contains: ${nameFilters.join(', ')}`);
void runWithPreview((previewUrl) => takeScreenshots(scenes.flatMap(getVariants), previewUrl));
