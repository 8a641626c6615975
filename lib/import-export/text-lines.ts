import { assertImportByteCount } from '@/lib/import-export/import-limits';
import { yieldWhenDue } from '@/utils/time-slicing';

/** Yields the lines of a text that arrives in chunks, without their `\n`. */
export async function* splitLines(
    chunks: AsyncIterable<string> | Iterable<string>
): AsyncGenerator<string> {
    let unfinishedLine = '';
    for await (const chunk of chunks) {
        const lines = chunk.split('\n');
        lines[0] = unfinishedLine + lines[0];
        unfinishedLine = lines.pop() ?? '';
        assertImportByteCount(unfinishedLine.length);
        for (const line of lines) {
            yield line;
            await yieldWhenDue();
        }
    }
    if (unfinishedLine !== '') yield unfinishedLine;
}
