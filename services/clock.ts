export interface Clock {
    /** Returns milliseconds since the Unix epoch. */
    getTime(): number;
    /** Calls `callback` once after `delayMs`, and returns a function that cancels the call. */
    startTimer(delayMs: number, callback: () => void): () => void;
}
