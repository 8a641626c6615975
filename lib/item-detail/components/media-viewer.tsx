import { StatusBar } from 'expo-status-bar';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { useWindowHeight, useWindowWidth } from '@/hooks/use-window-size';
import { getAttachmentPicture, type Picture } from '@/lib/item-detail/item-pictures';
import type { Attachment } from '@/stores/db/item-types';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { HEADER_HEIGHT, HeaderRow } from './header-row';
import { PictureImage } from './picture-image';
import { type PictureAccessibilityProps, PicturePager } from './picture-pager';
import { VideoPlayer } from './video-player';
import { ZoomablePicture } from './zoomable-picture';

const FADE_DURATION_MS = 150;

interface MediaViewerProps {
    attachments: Attachment[];
    pictureIndex: number;
    onPictureIndexChange(pictureIndex: number): void;
    onShare(): void;
    onClose(): void;
}

function ViewerContent(props: MediaViewerProps): ReactElement {
    const { attachments, pictureIndex, onPictureIndexChange, onShare, onClose } = props;
    const { t } = useTranslation(['item-detail', 'common']);
    const insets = useSafeAreaInsets();
    const frame = { width: useWindowWidth(), height: useWindowHeight() };
    const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
    const videoPath = attachments[pictureIndex]?.localPath;

    function renderPicture(
        picture: Picture,
        index: number,
        accessibilityProps: PictureAccessibilityProps
    ): ReactElement {
        if (!picture.isVideo) {
            return (
                <ZoomablePicture
                    picture={picture}
                    frame={frame}
                    accessibilityProps={accessibilityProps}
                    isZoomed={index === zoomedIndex}
                    onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? index : null)}
                    onDismiss={onClose}
                />
            );
        }
        return (
            <View
                className="flex-1"
                style={{ marginTop: insets.top + HEADER_HEIGHT, marginBottom: insets.bottom }}
            >
                {index === pictureIndex && videoPath ? (
                    <VideoPlayer path={videoPath} />
                ) : (
                    <PictureImage picture={picture} contentFit="contain" />
                )}
            </View>
        );
    }

    return (
        <View className="flex-1 bg-black">
            <StatusBar style="light" />
            <HeaderRow>
                <IconButton
                    icon={X}
                    variant="overMedia"
                    label={t('common:actions.close')}
                    onPress={onClose}
                />
                {attachments.length > 1 && (
                    <View className="rounded-full bg-black/55 px-3 py-1.5">
                        <Text
                            variant="label"
                            color="white"
                            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                        >
                            {t('media.position', {
                                number: pictureIndex + 1,
                                total: attachments.length,
                            })}
                        </Text>
                    </View>
                )}
                <IconButton
                    icon={Share}
                    variant="overMedia"
                    label={t('actions.share')}
                    onPress={onShare}
                />
            </HeaderRow>
            <PicturePager
                testID="viewer-pager"
                pictures={attachments.map(getAttachmentPicture)}
                pageIndex={pictureIndex}
                isSwipeEnabled={zoomedIndex !== pictureIndex}
                onPageIndexChange={onPictureIndexChange}
                renderPicture={renderPicture}
            />
        </View>
    );
}

/** An item's photos and videos on black, filling the window. */
export function MediaViewer(props: MediaViewerProps): ReactElement {
    return (
        <Overlay isOpen onClose={props.onClose}>
            <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={{ flex: 1 }}>
                <ViewerContent {...props} />
            </Animated.View>
        </Overlay>
    );
}
