import { z } from 'zod';
import { parseJsonOrNull } from '@/utils/parse-json';
import { parseWebUrl } from '@/utils/web-url';
import type { PageServices } from './page-context';
import { isSuccessful, sendRequest } from './requests';

const MAX_OEMBED_BYTE_COUNT = 256 * 1024;

const oembedSchema = z.object({
    title: z.string().trim().min(1),
    description: z.string().trim().catch(''),
    thumbnail_url: z
        .string()
        .refine((url) => parseWebUrl(url) !== null)
        .nullable()
        .catch(null),
});

export type Oembed = z.infer<typeof oembedSchema>;

/** Asks a site's own oEmbed `endpoint` about `url`. Returns `null` without a usable answer. */
export async function fetchOembed(
    services: PageServices,
    endpoint: string,
    url: string,
    signal: AbortSignal
): Promise<Oembed | null> {
    const response = await sendRequest(services, {
        url: `${endpoint}${encodeURIComponent(url)}`,
        accept: 'application/json',
        maxByteCount: MAX_OEMBED_BYTE_COUNT,
        signal,
    });
    if (!response || !isSuccessful(response)) return null;
    const json = parseJsonOrNull(new TextDecoder().decode(response.bytes));
    return oembedSchema.safeParse(json).data ?? null;
}
