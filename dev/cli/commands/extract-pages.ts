import { writeFile } from 'node:fs/promises';
import { type CommandInput, resolveCallerPath, UsageError } from '@/dev/cli/command';
import { readDatasetPages } from '@/dev/node/page-dataset';
import { extractPage } from '@/lib/page-extraction/extract-page';

interface Prediction {
    title: string | null;
    siteName: string | null;
    coverUrl: string | null;
    text: string;
}

export async function runCommand({ args }: CommandInput): Promise<void> {
    const [datasetDirectory, outputFile] = args;
    if (!datasetDirectory || !outputFile || args.length > 2) {
        throw new UsageError('extract-pages takes DATASET_DIRECTORY and OUTPUT_FILE');
    }
    const predictions: Record<string, Prediction> = {};
    for await (const { id, url, html } of readDatasetPages(resolveCallerPath(datasetDirectory))) {
        const { title, siteName, coverUrls, text } = await extractPage(html, url);
        predictions[id] = { title, siteName, coverUrl: coverUrls[0] ?? null, text };
    }
    await writeFile(resolveCallerPath(outputFile), JSON.stringify(predictions));
}
