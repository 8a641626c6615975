import { Image, type ImageProps } from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useIsFileDownloaded } from '@/hooks/use-is-file-downloaded';
import { useServices } from '@/hooks/use-services';
import { Icon } from './ui/icon';
import { Text } from './ui/text';

const FADE_DURATION_MS = 150;

export interface LocalImageProps extends Omit<ImageProps, 'source' | 'onError'> {
    /** A `FileStore` path. */
    path: string;
    /** The placeholder of a missing file: an icon with its explanation, the icon, or nothing. */
    fallback?: 'message' | 'icon' | 'none';
}

function FileImage({ path, ...props }: ImageProps & { path: string }): ReactElement {
    const { fileStore } = useServices();
    const isMotionReduced = useReducedMotion();
    return (
        <Image
            source={fileStore.getUri(path)}
            testID="local-image"
            recyclingKey={path}
            // The default policy would copy each local file into the disk cache.
            cachePolicy="memory"
            transition={isMotionReduced ? 0 : FADE_DURATION_MS}
            {...props}
        />
    );
}

/** Replaces an image that failed to load, and retries once when its file exists. */
function MissingImage({ fallback = 'message', ...props }: LocalImageProps): ReactElement {
    const { t } = useTranslation('library');
    const [isUnreadable, setIsUnreadable] = useState(false);
    const isDownloaded = useIsFileDownloaded(props.path);

    if (isDownloaded && !isUnreadable) {
        return <FileImage {...props} onError={() => setIsUnreadable(true)} />;
    }
    if (fallback === 'none') return <View style={props.style} />;
    return (
        <View style={props.style} className="items-center justify-center gap-1.5 bg-fill px-2">
            <Icon icon={isUnreadable ? ImageOff : CloudDownload} size={22} color="muted" />
            {fallback === 'message' && (
                <Text variant="caption" color="muted" numberOfLines={2} className="text-center">
                    {t(isUnreadable ? 'image.unreadable' : 'image.notDownloaded')}
                </Text>
            )}
        </View>
    );
}

/** An image of the library. A missing one appears after a write that reports the `files` scope. */
export function LocalImage({ fallback, ...props }: LocalImageProps): ReactElement {
    // The path is stored in place of a flag, because a recycled list cell keeps its state.
    const [failedPath, setFailedPath] = useState<string | null>(null);
    if (failedPath === props.path) return <MissingImage fallback={fallback} {...props} />;
    return <FileImage {...props} onError={() => setFailedPath(props.path)} />;
}
