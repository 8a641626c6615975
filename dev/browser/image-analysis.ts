/** A browser has no text recognition or image classifier, so every image gives the same result. */
import { z } from 'zod';
import type { ImageLabeler } from '@/services/image-labeler';
import type { TextReader } from '@/services/text-reader';
import { waitForDelay } from '@/utils/wait-for-delay';
import { offsetClock } from './clock';
import { createUrlSetting } from './url-setting';

const RECOGNIZED_TEXT = 'Boarding gate B14\nFlight AT 482 to Lisbon\nSeat 7A';
const DELAYS_MS = { text: 600, noText: 600, slow: 20_000, failed: 600 };

export const ocrSetting = createUrlSetting(
    'ocr',
    z.enum(['text', 'noText', 'slow', 'failed']),
    'text'
);

export const settingTextReader: TextReader = {
    async readText(imageUri) {
        const outcome = ocrSetting.getValue();
        await waitForDelay(offsetClock, DELAYS_MS[outcome]);
        if (outcome === 'failed') throw new Error(`The ocr setting fails the image ${imageUri}.`);
        return outcome === 'noText' ? '' : RECOGNIZED_TEXT;
    },
};

export const fixedImageLabeler: ImageLabeler = {
    labelImage: async () => ['outdoor', 'landscape', 'daylight'],
};
