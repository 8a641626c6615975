import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useRouteParams } from '@/hooks/use-app-navigation';
import { useStoreQuery } from '@/hooks/use-store-query';
import { getTagLabel } from '@/stores/db/tag-label';
import { getTopic, resolveTopicId } from '@/stores/db/topics';

/** Sets the route's `topicId` to a merged topic's successor, and clears it for a deleted topic. */
function useTopicName(topicId: string | undefined): string | undefined {
    const navigation = useAppNavigation();
    const { data: topic, isFetching } = useStoreQuery({
        key: ['resolvedTopic', topicId],
        async read(reader) {
            const resolvedId = topicId && (await resolveTopicId(reader, topicId));
            return resolvedId ? getTopic(reader, resolvedId) : null;
        },
        scopes: ['topics'],
        isEnabled: topicId !== undefined,
    });
    useEffect(() => {
        if (topic !== undefined && !isFetching && topic?.id !== topicId) {
            navigation.setParams({ topicId: topic?.id });
        }
    }, [isFetching, navigation, topic, topicId]);
    return topic?.name;
}

/** Returns the name of the route's topic, tag or color; `null` when the route shows everything. */
export function useScopeName(): string | null {
    const { t } = useTranslation(['library', 'common']);
    const { topicId, tagKey, color } = useRouteParams<'Library'>() ?? {};
    const topicName = useTopicName(topicId);
    const { data: tagLabel } = useStoreQuery({
        key: ['tagLabel', tagKey],
        read: (reader) => getTagLabel(reader, tagKey ?? ''),
        scopes: ['tags'],
        isEnabled: tagKey !== undefined,
    });

    if (topicId) return topicName ?? '';
    if (tagKey) return t('header.tagTitle', { label: tagLabel ?? tagKey });
    return color ? t(`common:colors.${color}`) : null;
}
