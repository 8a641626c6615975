import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { LocalImage } from '@/components/local-image';
import { useZoomGestures, type ZoomOptions } from '@/lib/item-detail/hooks/use-zoom-gestures';
import type { Picture } from '@/lib/item-detail/item-pictures';
import { getContainedSize } from '@/lib/item-detail/zoom-geometry';
import { PictureImage } from './picture-image';
import type { PictureAccessibilityProps } from './picture-pager';

interface ZoomablePictureProps extends Omit<ZoomOptions, 'content'> {
    picture: Picture;
    accessibilityProps: PictureAccessibilityProps;
}

export function ZoomablePicture(props: ZoomablePictureProps): ReactElement {
    const { picture, accessibilityProps, ...zoomOptions } = props;
    const content = getContainedSize(picture, zoomOptions.frame);
    const { gesture, scale, offsetX, offsetY } = useZoomGestures({ ...zoomOptions, content });
    const zoomStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: offsetX.get() },
            { translateY: offsetY.get() },
            { scale: scale.get() },
        ],
    }));

    return (
        <GestureDetector gesture={gesture}>
            <View
                accessible
                role="img"
                collapsable={false}
                className="flex-1 items-center justify-center overflow-hidden"
                {...accessibilityProps}
            >
                <Animated.View testID="zoomed-picture" style={[content, zoomStyle]}>
                    {/* The thumbnail of a long screenshot is its top part. */}
                    <PictureImage picture={picture} contentFit="contain" contentPosition="top" />
                    {zoomOptions.isZoomed && picture.originalPath && (
                        <LocalImage
                            path={picture.originalPath}
                            fallback="none"
                            contentFit="contain"
                            contentPosition="top"
                            allowDownscaling={false}
                            style={StyleSheet.absoluteFill}
                        />
                    )}
                </Animated.View>
            </View>
        </GestureDetector>
    );
}
