import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TopicSummary } from '@/stores/db/label-queries';
import { LocalImage } from './local-image';
import { Icon } from './ui/icon';

interface TopicCoverProps {
    topic: TopicSummary;
    size: number;
}

/** A topic's newest cover as a small square, over a folder that shows when there is no image. */
export function TopicCover({ topic, size }: TopicCoverProps): ReactElement {
    const [coverPath] = topic.coverPaths;
    return (
        <View
            aria-hidden
            className="items-center justify-center overflow-hidden bg-fill"
            style={{ width: size, height: size, borderRadius: size / 4 }}
        >
            <Icon icon={Folder} size={size * 0.55} color="muted" />
            {coverPath && (
                <LocalImage path={coverPath} fallback="none" style={StyleSheet.absoluteFill} />
            )}
        </View>
    );
}
