import { z } from 'zod';
import { createFakeLocalModel, type FakeLocalModel } from '@/test/fakes/local-model';
import { offsetClock } from './clock';
import { guessClassification, pickKeySentences } from './text-heuristics';
import { createUrlSetting } from './url-setting';

const DELAYS_MS = { normal: 1200, slow: 8000, tooSlow: 70_000, busy: 0, refused: 600 };

export const modelSetting = createUrlSetting(
    'model',
    z.enum([
        'available',
        'unsupportedDevice',
        'unsupportedSystem',
        'unsupportedLanguage',
        'disabled',
        'downloadable',
        'downloading',
    ]),
    'available'
);

export const inferenceSetting = createUrlSetting(
    'inference',
    z.enum(['normal', 'slow', 'tooSlow', 'busy', 'refused']),
    'normal'
);

export function createBrowserLocalModel(): FakeLocalModel {
    const localModel = createFakeLocalModel(offsetClock, modelSetting.getValue());
    localModel.setClassification(({ text, knownLabels }) =>
        guessClassification(text, knownLabels?.tags ?? [])
    );
    localModel.setPoints(({ text }) => pickKeySentences(text));

    function applyInferenceSetting(): void {
        const behavior = inferenceSetting.getValue();
        localModel.setDelay(DELAYS_MS[behavior]);
        localModel.setFailure(behavior === 'busy' || behavior === 'refused' ? behavior : null);
    }
    applyInferenceSetting();
    inferenceSetting.subscribe(applyInferenceSetting);
    modelSetting.subscribe(localModel.setStatus);
    return localModel;
}
