import { statSync } from 'node:fs';
import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';
import { type CommandInput, parseOptions, resolveCallerPath, writeOutput } from '@/dev/cli/command';
import { withLibrary } from '@/dev/cli/with-library';
import type { SharedFile, ShareRefusalReason } from '@/lib/capture/write-inbox-entry';
import { LIMITS } from '@/utils/limits';

const REFUSAL_DETAILS: Record<ShareRefusalReason, string> = {
    unsupported: 'the share has no text, image or video',
    unreadable: 'no FILE could be read and decoded',
    tooManyFiles: `the limit is ${LIMITS.shareFileCount} files`,
    imageTooLarge: `the limit is ${LIMITS.imageByteCount} bytes per image`,
    videoTooLarge: `the limit is ${LIMITS.videoByteCount} bytes per video`,
    textTooLong: `the limit is ${LIMITS.textByteCount} bytes of text`,
    storageFull: 'the disk is full',
};

export async function runCommand({ args, dataDirectory }: CommandInput): Promise<void> {
    const { options, positionals } = parseOptions(args, ['text', 'subject']);
    const files = positionals.map(resolveCallerPath).map(describeFile);

    await withLibrary(dataDirectory, async ({ inboxImporter }) => {
        const result = await inboxImporter.saveShare({ ...options, files });
        if (result.status === 'refused') {
            throw new Error(`This can't be saved: ${REFUSAL_DETAILS[result.reason]}`);
        }
        await writeOutput(`${JSON.stringify(result)}\n`);
    });
}

function describeFile(path: string): SharedFile {
    return {
        uri: pathToFileURL(path).href,
        name: basename(path),
        mimeType: null,
        byteCount: statSync(path, { throwIfNoEntry: false })?.size ?? null,
    };
}
