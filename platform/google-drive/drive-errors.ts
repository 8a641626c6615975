import { z } from 'zod';
import { parseJsonOrNull } from '@/utils/parse-json';
import { SyncStoreError } from '@/utils/sync-store-error';

/** A failure that a later attempt may not meet: no response, a rate limit or a server error. */
export class TransientDriveError extends SyncStoreError {
    constructor(
        message: string,
        readonly retryAfterMs = 0,
        options?: ErrorOptions
    ) {
        super('unreachable', message, options);
    }
}

export interface DriveResponse {
    status: number;
    headers: { get(name: string): string | null };
    bytes: Uint8Array;
}

const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];

const errorBodySchema = z.object({
    error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

/** Returns `null` when the body is not JSON that matches `schema`. */
export function parseJsonBody<Body>(response: DriveResponse, schema: z.ZodType<Body>): Body | null {
    const json = parseJsonOrNull(new TextDecoder().decode(response.bytes));
    return schema.safeParse(json).data ?? null;
}

/** See https://developers.google.com/workspace/drive/api/guides/handle-errors. */
export function createResponseError(response: DriveResponse): SyncStoreError {
    const { status, headers } = response;
    const reason = parseJsonBody(response, errorBodySchema)?.error.errors[0]?.reason ?? 'none';
    const message = `Google Drive answered with status ${status} and reason "${reason}"`;

    if (status === 429 || status >= 500 || RATE_LIMIT_REASONS.includes(reason)) {
        const retryAfterSeconds = Number(headers.get('Retry-After')) || 0;
        return new TransientDriveError(message, retryAfterSeconds * 1000);
    }
    if (status === 401 || reason === 'insufficientPermissions') {
        return new SyncStoreError('signedOut', message);
    }
    if (reason === 'storageQuotaExceeded') return new SyncStoreError('storageFull', message);
    return new SyncStoreError('refused', message);
}
