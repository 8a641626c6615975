import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { useServices } from '@/hooks/use-services';
import type { Picture } from '@/lib/item-detail/item-pictures';
import type { PagerProps } from '@/services/pager';
import { getAccessibilityActionProps } from './accessibility-actions';

export type PictureAccessibilityProps = Pick<
    ViewProps,
    'aria-label' | 'accessibilityActions' | 'onAccessibilityAction'
>;

interface PicturePagerProps extends Omit<PagerProps, 'children'> {
    pictures: Picture[];
    renderPicture(
        picture: Picture,
        index: number,
        accessibilityProps: PictureAccessibilityProps
    ): ReactElement;
}

/** Pages of pictures, of which only the visible one and its two neighbors are mounted. */
export function PicturePager({
    pictures,
    renderPicture,
    ...pagerProps
}: PicturePagerProps): ReactElement {
    const { t } = useTranslation('item-detail');
    const { Pager } = useServices();
    const { pageIndex, onPageIndexChange } = pagerProps;

    const actions = compact([
        pageIndex < pictures.length - 1 && {
            label: t('media.nextPhoto'),
            onPress: () => onPageIndexChange(pageIndex + 1),
        },
        pageIndex > 0 && {
            label: t('media.previousPhoto'),
            onPress: () => onPageIndexChange(pageIndex - 1),
        },
    ]);
    const pages = pictures.map((picture, index) => (
        <View key={picture.id} aria-hidden={index !== pageIndex} className="flex-1">
            {Math.abs(index - pageIndex) <= 1 &&
                renderPicture(picture, index, {
                    'aria-label': t(picture.isVideo ? 'media.video' : 'media.photo', {
                        number: index + 1,
                        total: pictures.length,
                    }),
                    ...getAccessibilityActionProps(actions),
                })}
        </View>
    ));
    if (pages.length === 1) return <View className="flex-1">{pages}</View>;
    return <Pager {...pagerProps}>{pages}</Pager>;
}
