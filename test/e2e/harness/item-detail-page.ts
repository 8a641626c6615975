import type { Locator, Page } from 'playwright-core';
import { getCard, searchFor } from './library-page';

/** Finds an input of the current item, and none of its neighbors'. */
export function getField(page: Page, name: 'Title' | 'Note' | 'Saved text'): Locator {
    return page.getByRole('textbox', { name, exact: true });
}

/** Opens the card whose label starts with `labelStart`. `query` brings a card far below into view. */
export async function openItem(page: Page, labelStart: string, query?: string): Promise<void> {
    if (query) await searchFor(page, query);
    await getCard(page, labelStart).click();
    await getField(page, 'Title').waitFor();
}

/** Records a short video in the browser and shares it as "Blue hour". */
export async function shareVideoFile(page: Page): Promise<void> {
    await page.evaluate(async () => {
        const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 360 });
        const context = canvas.getContext('2d');
        if (!context) throw new Error('The canvas has no 2d context.');
        const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
        const recording = new Promise<Blob>((resolve) => {
            recorder.ondataavailable = ({ data }) => resolve(data);
        });
        recorder.start();
        for (let frameIndex = 0; frameIndex < 30; frameIndex += 1) {
            context.fillStyle = '#1d3b73';
            context.fillRect(0, 0, 640, 360);
            context.fillStyle = '#f4b860';
            context.fillRect(0, 260 + frameIndex, 640, 100);
            await new Promise((resolve) => setTimeout(resolve, 40));
        }
        recorder.stop();
        const uri = URL.createObjectURL(await recording);
        const file = { uri, name: 'Blue hour.webm', mimeType: 'video/webm', byteCount: null };
        await window.preview.sendShare({ files: [file] });
    });
}
