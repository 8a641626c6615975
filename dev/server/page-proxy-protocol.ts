import { z } from 'zod';
import type { ResourceResponse } from '@/services/page-fetcher';

export const PAGE_PROXY_PATH = '/preview/fetch';

/** Holds the URI-encoded JSON of a `PageProxyResult`. The response body is the resource. */
export const PAGE_PROXY_RESULT_HEADER = 'x-page-proxy-result';

export const pageProxyRequestSchema = z.object({
    url: z.string(),
    accept: z.string(),
    maxByteCount: z.number().int().nonnegative(),
});

export type PageProxyRequest = z.infer<typeof pageProxyRequestSchema>;
export type PageProxyResult = Omit<ResourceResponse, 'bytes'> | { errorMessage: string };
