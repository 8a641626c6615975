import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LocalImage, type LocalImageProps } from '@/components/local-image';
import type { Picture } from '@/lib/item-detail/item-pictures';

interface PictureImageProps extends Pick<LocalImageProps, 'contentFit' | 'contentPosition'> {
    picture: Picture;
}

/** Fills its parent. The thumbnail shows until the original has been downloaded and decoded. */
export function PictureImage({ picture, ...imageProps }: PictureImageProps): ReactElement {
    const { thumbnailPath, originalPath, isVideo } = picture;
    return (
        <>
            {thumbnailPath && (
                <LocalImage
                    path={thumbnailPath}
                    fallback={isVideo ? 'none' : 'message'}
                    style={StyleSheet.absoluteFill}
                    {...imageProps}
                />
            )}
            {originalPath && (
                <LocalImage
                    path={originalPath}
                    fallback={thumbnailPath ? 'none' : 'message'}
                    style={StyleSheet.absoluteFill}
                    {...imageProps}
                />
            )}
        </>
    );
}
