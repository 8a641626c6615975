import { readFileSync } from 'node:fs';
import path from 'node:path';
import escapeHtml from 'lodash/escape';
import type { Browser } from 'playwright-core';

const SHEET_MAX_WIDTH = 2100;
const IMAGE_MAX_HEIGHT = 844;

const SHEET_STYLE = `
    body { margin: 0; }
    main { display: inline-flex; flex-wrap: wrap; gap: 20px; padding: 20px; background: #d8d8e0; }
    figure { margin: 0; font: 600 17px/32px sans-serif; }
    figcaption { width: 0; min-width: 100%; overflow: hidden; white-space: nowrap; }
    img { display: block; max-height: ${IMAGE_MAX_HEIGHT}px; border-radius: 16px; }`;

function createFigure(imagePath: string): string {
    const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
    const caption = escapeHtml(path.parse(imagePath).name);
    return `<figure><img src="${source}"><figcaption>${caption}</figcaption></figure>`;
}

/** Writes the PNG files at `imagePaths` side by side, with their names, to `outputPath`. */
export async function writeContactSheet(
    browser: Browser,
    imagePaths: string[],
    outputPath: string
): Promise<void> {
    const page = await browser.newPage({ viewport: { width: SHEET_MAX_WIDTH, height: 900 } });
    const figures = imagePaths.map(createFigure).join('');
    await page.setContent(`<style>${SHEET_STYLE}</style><main>${figures}</main>`);
    await page.locator('main').screenshot({ path: outputPath });
    await page.close();
}
