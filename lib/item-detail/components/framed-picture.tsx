import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LocalImage } from '@/components/local-image';
import { useIsWideWindow } from '@/hooks/use-window-size';
import type { Picture } from '@/lib/item-detail/item-pictures';
import { getContainedSize, type Size } from '@/lib/item-detail/zoom-geometry';
import { RADII } from '@/theme/layout';
import { PictureImage } from './picture-image';

const BACKDROP_BLUR_RADIUS = 50;
/** A longer screenshot is cropped at its bottom. */
const MIN_PICTURE_RATIO = 9 / 20;
const APP_ICON_SIZE = 128;
const APP_ICON_RADIUS = 28;

const styles = StyleSheet.create({
    // The overhang hides the edge of the blur, which fades out.
    backdrop: { position: 'absolute', inset: -2 * BACKDROP_BLUR_RADIUS, opacity: 0.35 },
    picture: { boxShadow: '0 6px 24px rgba(0, 0, 0, 0.18)' },
});

interface FramedPictureProps {
    picture: Picture;
    isAppIcon: boolean;
}

/** Fills its parent with the whole picture on a blur of itself. */
export function FramedPicture({ picture, isAppIcon }: FramedPictureProps): ReactElement {
    const { top } = useSafeAreaInsets();
    const margin = useIsWideWindow() ? 56 : 28;
    const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
    const height = Math.min(picture.height, picture.width / MIN_PICTURE_RATIO);
    const size = isAppIcon
        ? { width: APP_ICON_SIZE, height: APP_ICON_SIZE }
        : getContainedSize({ width: picture.width, height }, frame);

    return (
        <>
            {picture.thumbnailPath && (
                <LocalImage
                    path={picture.thumbnailPath}
                    fallback="none"
                    blurRadius={BACKDROP_BLUR_RADIUS}
                    style={styles.backdrop}
                />
            )}
            <View
                className="absolute items-center justify-center"
                style={{ top: top + margin / 2, bottom: margin, start: margin, end: margin }}
                onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
            >
                <View
                    className="overflow-hidden bg-fill"
                    style={[
                        size,
                        styles.picture,
                        { borderRadius: isAppIcon ? APP_ICON_RADIUS : RADII.card },
                    ]}
                >
                    <PictureImage picture={picture} contentPosition="top" />
                </View>
            </View>
        </>
    );
}
