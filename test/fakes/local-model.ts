import sumBy from 'lodash/sumBy';
import type { Clock } from '@/services/clock';
import type { Classification, KnownLabels, LocalModel, ModelStatus } from '@/services/local-model';
import { ModelError, type ModelErrorReason } from '@/utils/model-error';
import { waitForDelay } from '@/utils/wait-for-delay';

export const FAKE_CLASSIFICATION = { topic: 'Travel', tags: ['hiking', 'spain', 'huts'] };
export const FAKE_POINTS = ['The first point.', 'The second point.', 'The third point.'];

/** A context of 4,096 tokens, less the instructions and the reply. */
const MAX_INPUT_TOKEN_COUNT = 3200;

export interface Inference {
    type: 'classification' | 'summary';
    text: string;
    language: string;
    knownLabels?: KnownLabels;
}

type Reply<Result> = Result | ((inference: Inference) => Result | Promise<Result>);

export interface FakeLocalModel extends LocalModel {
    /** Every inference that has started, in order. */
    readonly inferences: readonly Inference[];
    setStatus(status: ModelStatus): void;
    setClassification(reply: Reply<Classification>): void;
    setPoints(reply: Reply<string[]>): void;
    /** Makes every inference reject, until it is called with `null`. */
    setFailure(reason: ModelErrorReason | null): void;
    /** Sets how long an inference or the download takes on the clock. */
    setDelay(delayMs: number): void;
}

function countTokens(text: string): number {
    return sumBy([...text], (character) => (character >= '\u2e80' ? 1 : 0.25));
}

/** Like a real model, it rejects an input past its context and a second concurrent inference. */
export function createFakeLocalModel(clock: Clock, initialStatus: ModelStatus): FakeLocalModel {
    const inferences: Inference[] = [];
    let status = initialStatus;
    let classification: Reply<Classification> = FAKE_CLASSIFICATION;
    let points: Reply<string[]> = FAKE_POINTS;
    let failure: ModelErrorReason | null = null;
    let delayMs = 0;
    let isRunning = false;

    async function runInference<Result extends object>(inference: Inference, reply: Reply<Result>) {
        const input = inference.text + JSON.stringify(inference.knownLabels ?? '');
        if (status !== 'available') throw new ModelError('unavailable');
        if (isRunning) throw new ModelError('busy');
        if (countTokens(input) > MAX_INPUT_TOKEN_COUNT) throw new ModelError('inputTooLong');
        inferences.push(inference);
        isRunning = true;
        try {
            if (delayMs > 0) await waitForDelay(clock, delayMs);
            if (failure) throw new ModelError(failure);
            return typeof reply === 'function' ? await reply(inference) : reply;
        } finally {
            isRunning = false;
        }
    }

    return {
        inferences,
        isAvailable: async () => status === 'available',
        getStatus: async () => status,
        async downloadModel() {
            status = 'downloading';
            if (delayMs > 0) await waitForDelay(clock, delayMs);
            status = failure ? 'downloadable' : 'available';
            if (failure) throw new ModelError(failure);
        },
        classifyText: (text, language, knownLabels) =>
            runInference({ type: 'classification', text, language, knownLabels }, classification),
        summarizeText: (text, language) =>
            runInference({ type: 'summary', text, language }, points),
        setStatus(value) {
            status = value;
        },
        setClassification(reply) {
            classification = reply;
        },
        setPoints(reply) {
            points = reply;
        },
        setFailure(reason) {
            failure = reason;
        },
        setDelay(value) {
            delayMs = value;
        },
    };
}
