import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TopicCover } from '@/components/topic-cover';
import { useTopics } from '@/hooks/use-topics';
import { DrawerRow } from './drawer-row';
import { DrawerSection } from './drawer-section';

const TOPIC_COUNT = 5;

interface DrawerTopicsProps {
    selectedTopicId: string | undefined;
    onTopicPress(topicId: string): void;
}

/** The topics with the most items. */
export function DrawerTopics({
    selectedTopicId,
    onTopicPress,
}: DrawerTopicsProps): ReactElement | null {
    const { t } = useTranslation();
    const topics = (useTopics() ?? []).filter((topic) => topic.itemCount > 0).slice(0, TOPIC_COUNT);
    if (topics.length === 0) return null;

    return (
        <DrawerSection title={t('drawer.topics')}>
            {topics.map((topic) => (
                <DrawerRow
                    key={topic.id}
                    label={topic.name}
                    start={<TopicCover topic={topic} size={26} />}
                    itemCount={topic.itemCount}
                    isSelected={topic.id === selectedTopicId}
                    onPress={() => onTopicPress(topic.id)}
                />
            ))}
        </DrawerSection>
    );
}
