export interface ResourceRequest {
    url: string;
    /** The value of the `Accept` header. */
    accept: string;
    /** The download stops after this many bytes. */
    maxByteCount: number;
    signal: AbortSignal;
}

export interface ResourceResponse {
    status: number;
    /** The URL after redirects. */
    finalUrl: string;
    contentType: string | null;
    bytes: Uint8Array;
    /** The body was longer than `maxByteCount`. */
    isTruncated: boolean;
}

/** HTTP GET without cookies. Rejects when no response arrives or `signal` aborts. */
export interface PageFetcher {
    fetchResource(request: ResourceRequest): Promise<ResourceResponse>;
}
