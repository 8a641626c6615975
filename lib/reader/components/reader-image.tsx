import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Shimmer } from '@/components/ui/shimmer';
import { Text } from '@/components/ui/text';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useServices } from '@/hooks/use-services';
import { loadCachedImage } from '@/lib/reader/image-cache';

/** Until its size is known, an image takes the space of a landscape photo. */
const PLACEHOLDER_RATIO = 3 / 2;

interface ReaderImageProps {
    itemId: string;
    url: string;
    alt: string;
}

function MissingImage({ alt, isOffline }: { alt: string; isOffline: boolean }): ReactElement {
    const { t } = useTranslation('reader');
    return (
        <View className="flex-row items-center gap-3 rounded-field bg-fill px-3.5 py-3">
            <Icon icon={isOffline ? CloudOff : ImageOff} size={18} color="muted" />
            <View className="flex-1">
                {alt !== '' && (
                    <Text variant="footnote" numberOfLines={3}>
                        {alt}
                    </Text>
                )}
                <Text variant="footnote" color="muted">
                    {t(isOffline ? 'image.offline' : 'image.unavailable')}
                </Text>
            </View>
        </View>
    );
}

/** Returns `undefined` while loading and `null` for an image that is unavailable. */
function useCachedImageUri(
    itemId: string,
    url: string,
    isOffline: boolean
): string | null | undefined {
    const services = useServices();
    const { data: path, isError } = useQuery({
        queryKey: ['readerImage', itemId, url, isOffline],
        queryFn: ({ signal }) => loadCachedImage(services, itemId, url, signal),
        // A failed download is repeated when its row is shown again.
        staleTime: ({ state }) => (state.data ? Number.POSITIVE_INFINITY : 0),
        placeholderData: (previousPath) => previousPath ?? undefined,
        throwOnError: false,
    });
    if (isError) return null;
    return path && services.fileStore.getUri(path);
}

/** Holds the state of one image, so a recycled row has to give it a `key`. */
export function ReaderImage({ itemId, url, alt }: ReaderImageProps): ReactElement {
    const { t } = useTranslation('reader');
    const isOffline = useIsOffline();
    const uri = useCachedImageUri(itemId, url, isOffline);
    const [size, setSize] = useState<{ width: number; height: number } | null>(null);
    const [isUnreadable, setIsUnreadable] = useState(false);

    if (uri === null || isUnreadable) {
        return <MissingImage alt={alt} isOffline={isOffline && !isUnreadable} />;
    }
    const hasSize = size !== null && size.width > 0 && size.height > 0;
    return (
        <View
            // Diagrams with a transparent background are drawn for a white page.
            className={`w-full self-center overflow-hidden rounded-tile ${size ? 'bg-white' : 'bg-fill'}`}
            style={
                hasSize
                    ? { aspectRatio: size.width / size.height, maxWidth: size.width }
                    : { aspectRatio: PLACEHOLDER_RATIO }
            }
        >
            {size === null && <Shimmer />}
            {uri && (
                <Image
                    accessible
                    accessibilityLabel={alt || t('image.label')}
                    source={uri}
                    cachePolicy="memory"
                    contentFit="contain"
                    style={{ flex: 1 }}
                    onLoad={({ source }) => setSize({ width: source.width, height: source.height })}
                    onError={() => setIsUnreadable(true)}
                />
            )}
        </View>
    );
}
