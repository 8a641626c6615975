import takeWhile from 'lodash/takeWhile';
import uniqBy from 'lodash/uniqBy';
import { estimateTokenCount, truncateToTokenCount } from '@/lib/inference/token-count';
import type { KnownLabels } from '@/services/local-model';
import { getRecentTagLabels, getTagLabels, getTopicNames } from '@/stores/db/known-labels';
import type { RowReader } from '@/stores/db/transaction';
import { getLabelKey } from '@/utils/label-key';
import { getMentionedKeys } from './label-keys';

const TOPIC_COUNT = 40;
const MENTIONED_TAG_COUNT = 25;
const RECENT_TAG_COUNT = 25;
const MAX_LIST_TOKEN_COUNT = 400;
const SEARCHED_TOKEN_COUNT = 500;

function limitTokenCount(labels: string[]): string[] {
    let tokenCount = 0;
    return takeWhile(labels, (label) => {
        tokenCount += estimateTokenCount(`"${label}",`);
        return tokenCount <= MAX_LIST_TOKEN_COUNT;
    });
}

/** Returns the topics and tags to offer for `text`: those that it mentions, then the most used. */
export async function selectKnownLabels(reader: RowReader, text: string): Promise<KnownLabels> {
    const keys = getMentionedKeys(truncateToTokenCount(text, SEARCHED_TOKEN_COUNT));
    const tags = [
        ...(await getTagLabels(reader, keys, MENTIONED_TAG_COUNT)),
        ...(await getRecentTagLabels(reader, RECENT_TAG_COUNT)),
    ];
    return {
        topics: limitTokenCount(await getTopicNames(reader, keys, TOPIC_COUNT)),
        tags: limitTokenCount(uniqBy(tags, getLabelKey)),
    };
}
