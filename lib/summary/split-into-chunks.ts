import sumBy from 'lodash/sumBy';
import { estimateTokenCount } from '@/lib/inference/token-count';
import { splitText } from '@/utils/split-text';
import { yieldWhenDue } from '@/utils/time-slicing';

/** With one more passage, the instructions and the reply, this fits a context of 4,096 tokens. */
const CHUNK_TOKEN_COUNT = 2300;
const PASSAGE_LENGTH = 400;

/** Splits `text` into chunks that fit the model. They are of equal size, so none is a mere tail. */
export async function splitIntoChunks(text: string): Promise<string[]> {
    const passages = [];
    for (const passage of splitText(text, PASSAGE_LENGTH)) {
        passages.push({ passage, tokenCount: estimateTokenCount(passage) });
        await yieldWhenDue();
    }
    const totalTokenCount = sumBy(passages, 'tokenCount');
    const chunkCount = Math.ceil(totalTokenCount / CHUNK_TOKEN_COUNT);

    const chunks: string[] = [];
    let precedingTokenCount = 0;
    for (const { passage, tokenCount } of passages) {
        const chunkIndex = Math.floor((precedingTokenCount / totalTokenCount) * chunkCount);
        chunks[chunkIndex] = (chunks[chunkIndex] ?? '') + passage;
        precedingTokenCount += tokenCount;
    }
    return chunks;
}
