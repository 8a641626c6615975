import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useIsWideWindow } from '@/hooks/use-window-size';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

const MAX_DOT_COUNT = 10;

interface PageIndicatorProps {
    pageIndex: number;
    pageCount: number;
}

/** Dots at the bottom of its parent, or the page number when there are too many pages for dots. */
export function PageIndicator({ pageIndex, pageCount }: PageIndicatorProps): ReactElement {
    const { t } = useTranslation('item-detail');
    // Beside the details, the media reaches down to the home indicator.
    const bottom = useIsWideWindow() ? 28 : 8;
    return (
        <View
            aria-hidden
            pointerEvents="none"
            className="absolute inset-x-0 items-center"
            style={{ bottom }}
        >
            <View className="flex-row gap-1.5 rounded-full bg-black/55 px-2 py-1">
                {pageCount > MAX_DOT_COUNT ? (
                    <Text
                        variant="caption"
                        color="white"
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    >
                        {t('media.position', { number: pageIndex + 1, total: pageCount })}
                    </Text>
                ) : (
                    range(pageCount).map((index) => (
                        <View
                            key={index}
                            className="h-1.5 w-1.5 rounded-full bg-white"
                            style={{ opacity: index === pageIndex ? 1 : 0.45 }}
                        />
                    ))
                )}
            </View>
        </View>
    );
}
