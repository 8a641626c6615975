import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { VerticalFade } from '@/components/ui/vertical-fade';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useWindowWidth } from '@/hooks/use-window-size';
import { getItemPictures, isEdgeToEdge, type Picture } from '@/lib/item-detail/item-pictures';
import type { Item } from '@/stores/db/item-types';
import { FramedPicture } from './framed-picture';
import { PageIndicator } from './page-indicator';
import { PictureImage } from './picture-image';
import { PicturePager } from './picture-pager';
import { PlaceholderPicture } from './placeholder-picture';

const STATUS_BAR_SHADE_OVERHANG = 48;

function MediaPicture({ item, picture }: { item: Item; picture: Picture }): ReactElement {
    const shadeHeight = useSafeAreaInsets().top + STATUS_BAR_SHADE_OVERHANG;
    const isFramed = !isEdgeToEdge(item, useWindowWidth());
    return (
        <View className="flex-1 items-center justify-center overflow-hidden bg-fill">
            {isFramed ? (
                <FramedPicture picture={picture} isAppIcon={item.kind === 'app'} />
            ) : (
                <>
                    <PictureImage picture={picture} />
                    <VerticalFade
                        color="black"
                        topOpacity={0.45}
                        bottomOpacity={0}
                        style={{ top: 0, height: shadeHeight }}
                    />
                </>
            )}
            {picture.isVideo && (
                <View className="h-16 w-16 items-center justify-center rounded-full bg-black/55 ps-1">
                    <Icon icon={Play} size={26} color="white" isFilled />
                </View>
            )}
        </View>
    );
}

function LinkCover({ item, picture }: { item: Item; picture: Picture }): ReactElement {
    const { t } = useTranslation('item-detail');
    const openUrl = useOpenUrl();
    if (!picture.isVideo) return <MediaPicture item={item} picture={picture} />;
    return (
        <Pressable
            role="button"
            aria-label={t('actions.play')}
            className="flex-1"
            onPress={() => openUrl(item.url)}
        >
            <MediaPicture item={item} picture={picture} />
        </Pressable>
    );
}

interface ItemMediaProps {
    item: Item;
    pictureIndex: number;
    onPictureIndexChange(pictureIndex: number): void;
    onOpenViewer(): void;
}

/**
 * Fills its parent with a link's cover or with the pages of an item's photos and videos. A picture
 * has no pressed style, which would flash at the start of every swipe.
 */
export function ItemMedia(props: ItemMediaProps): ReactElement {
    const { item, pictureIndex, onPictureIndexChange, onOpenViewer } = props;
    const pictures = getItemPictures(item);
    const [firstPicture] = pictures;
    if (!firstPicture) return <PlaceholderPicture item={item} />;
    if (item.attachments.length === 0) return <LinkCover item={item} picture={firstPicture} />;
    return (
        <View className="flex-1">
            <PicturePager
                testID="photo-pager"
                pictures={pictures}
                pageIndex={pictureIndex}
                onPageIndexChange={onPictureIndexChange}
                renderPicture={(picture, _, accessibilityProps) => (
                    <Pressable
                        role="button"
                        className="flex-1"
                        onPress={onOpenViewer}
                        {...accessibilityProps}
                    >
                        <MediaPicture item={item} picture={picture} />
                    </Pressable>
                )}
            />
            {pictures.length > 1 && (
                <PageIndicator pageIndex={pictureIndex} pageCount={pictures.length} />
            )}
        </View>
    );
}
