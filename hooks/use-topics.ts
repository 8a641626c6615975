import { getTopicSummaries, type TopicSummary } from '@/stores/db/label-queries';
import { useStoreQuery } from './use-store-query';

/** Returns every topic, the largest first, or `undefined` while they load. */
export function useTopics(): TopicSummary[] | undefined {
    return useStoreQuery({
        key: ['topics'],
        read: getTopicSummaries,
        scopes: ['topics', 'membership', 'pages'],
    }).data;
}
