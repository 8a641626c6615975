import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from '@/hooks/use-store';
import { useTopics } from '@/hooks/use-topics';
import { createTopicLabel, type Label, type LabelType, readTagLabels } from '@/lib/topics/labels';

/** Returns the topics or the tags, the largest first, or `undefined` while they load. */
export function useLabels(type: LabelType): Label[] | undefined {
    const store = useStore();
    const topics = useTopics();
    const topicLabels = useMemo(() => topics?.map(createTopicLabel), [topics]);
    const isFocused = useIsFocused();
    const { data: tagLabels } = useQuery({
        queryKey: ['tagLabels'],
        queryFn: ({ signal }) => readTagLabels(store, signal),
        meta: { scopes: ['tags', 'membership'] },
        // Counting reads every tagged item, so it must not follow writes while the list is hidden.
        enabled: isFocused && type === 'tag',
        structuralSharing: false,
    });
    return type === 'topic' ? topicLabels : tagLabels;
}
