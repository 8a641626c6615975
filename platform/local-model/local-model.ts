import type {
    GenerationRequest,
    LanguageModelModule,
} from '@/modules/language-model/language-model-module';
import type { Device } from '@/services/device';
import type { LocalModel, ModelStatus } from '@/services/local-model';
import { getErrorCode } from '@/utils/error-code';
import { ModelError, type ModelErrorReason } from '@/utils/model-error';
import { getPreferredLanguageTag } from '@/utils/preferred-language';
import { createClassificationRequest, createSummaryRequest } from './prompts';
import { parseClassification, parsePoints } from './replies';

const ERROR_REASONS = new Map<unknown, ModelErrorReason>([
    ['ERR_MODEL_BUSY', 'busy'],
    ['ERR_MODEL_UNAVAILABLE', 'unavailable'],
    ['ERR_MODEL_INPUT_TOO_LONG', 'inputTooLong'],
]);

export function createLocalModel(
    languageModel: LanguageModelModule,
    device: Pick<Device, 'getLanguageTags'>
): LocalModel {
    async function getStatus(): Promise<ModelStatus> {
        const languageTag = getPreferredLanguageTag(device);
        try {
            return await languageModel.getStatus(languageTag);
        } catch (error) {
            // Without a working AICore service, ML Kit throws where it could return a status.
            return getErrorCode(error) === 'ERR_MODEL_BUSY' ? 'available' : 'unsupportedDevice';
        }
    }

    async function generateReply(request: GenerationRequest): Promise<string> {
        try {
            return await languageModel.generateReply(request);
        } catch (error) {
            const reason = ERROR_REASONS.get(getErrorCode(error)) ?? 'refused';
            throw new ModelError(reason, { cause: error });
        }
    }

    return {
        isAvailable: async () => (await getStatus()) === 'available',
        getStatus,
        downloadModel: async () => languageModel.downloadModel?.(),
        async classifyText(text, language, knownLabels) {
            const request = createClassificationRequest(text, language, knownLabels);
            return parseClassification(await generateReply(request));
        },
        async summarizeText(text, language) {
            return parsePoints(await generateReply(createSummaryRequest(text, language)));
        },
    };
}
