import type { ImageAnalysisModule } from '@/modules/image-analysis/image-analysis-module';
import type { Device } from '@/services/device';
import type { TextReader } from '@/services/text-reader';

/** The languages that ML Kit reads with a model of their own. Each model reads Latin text too. */
const SCRIPT_LANGUAGE_CODES = ['ja', 'ko', 'zh'];

export function createTextReader(
    imageAnalysis: Pick<ImageAnalysisModule, 'readText'>,
    device: Pick<Device, 'getLanguageTags'>
): TextReader {
    return {
        readText(imageUri) {
            const languageCode = device
                .getLanguageTags()
                .flatMap((tag) => tag.split('-', 1))
                .find((code) => SCRIPT_LANGUAGE_CODES.includes(code));
            return imageAnalysis.readText(imageUri, languageCode ?? null);
        },
    };
}
