export type ModelErrorReason =
    /** Temporary: the model is in use or rate-limited, or the app is in the background. */
    | 'busy'
    | 'unavailable'
    | 'inputTooLong'
    /** A guardrail, an unsupported input language or any error without a reason of its own. */
    | 'refused'
    | 'invalidReply'
    | 'timeout';

export class ModelError extends Error {
    override readonly name = 'ModelError';

    constructor(
        readonly reason: ModelErrorReason,
        options?: ErrorOptions
    ) {
        super(`The inference failed with the reason ${reason}`, options);
    }
}

/** Returns `null` when `error` is not a `ModelError`. */
export function getModelErrorReason(error: unknown): ModelErrorReason | null {
    return error instanceof ModelError ? error.reason : null;
}
