import uniq from 'lodash/uniq';
import { z } from 'zod';
import type { Classification } from '@/services/local-model';
import { cleanLabel } from '@/utils/label-key';
import { ModelError } from '@/utils/model-error';

const MAX_LABEL_LENGTH = 40;
const MAX_POINT_LENGTH = 400;

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const BULLET = /^[-*•] /;

function isLabel(label: string): boolean {
    return (
        label.length <= MAX_LABEL_LENGTH && LETTER_OR_DIGIT.test(label) && !label.includes('://')
    );
}

function isPoint(point: string): boolean {
    return point.length <= MAX_POINT_LENGTH && LETTER_OR_DIGIT.test(point);
}

function cleanPoint(point: string): string {
    return point.replace(/\s+/g, ' ').trim().replace(BULLET, '');
}

const classificationSchema = z.object({
    topic: z.string().transform(cleanLabel).refine(isLabel),
    tags: z.array(z.string()).transform((tags) => tags.map(cleanLabel).filter(isLabel)),
});

const summarySchema = z.object({
    points: z
        .array(z.string())
        .transform((points) => uniq(points.map(cleanPoint).filter(isPoint)))
        .refine((points) => points.length > 0),
});

/** Gemini Nano may put a code fence or a sentence around the JSON object. */
function parseReply<Reply>(text: string, schema: z.ZodType<Reply>): Reply {
    try {
        return schema.parse(JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1)));
    } catch (error) {
        throw new ModelError('invalidReply', { cause: error });
    }
}

export function parseClassification(text: string): Classification {
    return parseReply(text, classificationSchema);
}

export function parsePoints(text: string): string[] {
    return parseReply(text, summarySchema).points;
}
