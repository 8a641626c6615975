import mean from 'lodash/mean';
import type { Services } from '@/services/services';
import { getModelErrorReason } from '@/utils/model-error';
import { splitText } from '@/utils/split-text';
import { waitForDelay } from '@/utils/wait-for-delay';

const BUSY_RETRY_COUNT = 5;
const BUSY_DELAY_MS = 2000;
/** An inference is expected to take this much longer than the mean of the earlier ones. */
const DURATION_SAFETY_FACTOR = 1.25;

export type SummaryServices = Pick<Services, 'clock' | 'localModel'>;

export interface SummaryRequest {
    language: string;
    /** The time by which the last inference must have ended. */
    deadline: number;
    signal: AbortSignal;
}

export interface ChunkSummarizer {
    /** Returns `null` when the model refuses `text` or its reply is invalid. */
    summarizeChunk(text: string): Promise<string[] | null>;
    /** Returns how many more chunks fit before the deadline, at the speed measured so far. */
    countInferencesBeforeDeadline(): number;
}

export function createChunkSummarizer(
    { clock, localModel }: SummaryServices,
    { language, deadline, signal }: SummaryRequest
): ChunkSummarizer {
    const durationsMs: number[] = [];

    async function runInference(text: string, retryCount = BUSY_RETRY_COUNT): Promise<string[]> {
        signal.throwIfAborted();
        try {
            return await localModel.summarizeText(text, language);
        } catch (error) {
            if (getModelErrorReason(error) !== 'busy' || retryCount === 0) throw error;
            await waitForDelay(clock, BUSY_DELAY_MS);
            return runInference(text, retryCount - 1);
        }
    }

    /** The token count is an estimate, so a chunk can still exceed the context. */
    async function summarizeInParts(text: string): Promise<string[]> {
        const points = [];
        for (const part of splitText(text, Math.ceil(text.length * 0.55))) {
            points.push(...(await runInference(part)));
        }
        return runInference(points.join('\n'));
    }

    return {
        async summarizeChunk(text) {
            const startTime = clock.getTime();
            try {
                const points = await runInference(text).catch((error) => {
                    if (getModelErrorReason(error) !== 'inputTooLong') throw error;
                    return summarizeInParts(text);
                });
                durationsMs.push(clock.getTime() - startTime);
                return points;
            } catch (error) {
                const reason = getModelErrorReason(error);
                if (reason === 'refused' || reason === 'invalidReply') return null;
                throw error;
            }
        },
        countInferencesBeforeDeadline() {
            if (durationsMs.length === 0) return Number.POSITIVE_INFINITY;
            const durationMs = Math.max(mean(durationsMs) * DURATION_SAFETY_FACTOR, 1);
            return Math.max(Math.floor((deadline - clock.getTime()) / durationMs), 0);
        },
    };
}
