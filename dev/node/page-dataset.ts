import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { z } from 'zod';
import { decodePage } from '@/lib/page-extraction/decode-page';
import { LIMITS } from '@/utils/limits';

const casesSchema = z.array(
    z.object({ id: z.string(), url: z.string(), contentType: z.string().nullish() })
);

export interface DatasetPage {
    id: string;
    url: string;
    html: string;
}

/** Yields the decoded pages of `directory`, which holds `cases.json` and `pages/<id>.html.gz`. */
export async function* readDatasetPages(directory: string): AsyncGenerator<DatasetPage> {
    const casesPath = join(directory, 'cases.json');
    const cases = casesSchema.safeParse(JSON.parse(await readFile(casesPath, 'utf8')));
    if (!cases.success) throw new Error(`${casesPath}: ${z.prettifyError(cases.error)}`);
    for (const { id, url, contentType } of cases.data) {
        const bytes = gunzipSync(await readFile(join(directory, 'pages', `${id}.html.gz`)));
        yield {
            id,
            url,
            html: await decodePage(bytes.subarray(0, LIMITS.pageByteCount), contentType ?? null),
        };
    }
}
