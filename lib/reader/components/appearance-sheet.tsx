import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import {
    type ReaderAppearance,
    TEXT_SIZES,
    TYPEFACE_FONTS,
    TYPEFACES,
} from '@/lib/reader/reader-appearance';
import { mergeClasses } from '@/theme/merge-classes';

interface AppearanceProps {
    appearance: ReaderAppearance;
    onChange(appearance: ReaderAppearance): void;
}

function SizeStepper({ appearance, onChange }: AppearanceProps): ReactElement {
    const { t } = useTranslation('reader');
    const smallerSize = TEXT_SIZES.filter((size) => size < appearance.textSize).at(-1);
    const largerSize = TEXT_SIZES.find((size) => size > appearance.textSize);
    const stepNumber = TEXT_SIZES.indexOf(appearance.textSize) + 1;

    function changeSize(textSize: number | undefined): void {
        if (textSize !== undefined) onChange({ ...appearance, textSize });
    }

    return (
        <View className="flex-row items-center gap-2 rounded-card bg-fill px-2 py-1.5">
            <IconButton
                icon={AArrowDown}
                variant="plain"
                label={t('appearance.smaller')}
                disabled={smallerSize === undefined}
                onPress={() => changeSize(smallerSize)}
            />
            <View
                accessible
                role="img"
                aria-live="polite"
                aria-label={t('appearance.sizeStep', {
                    number: stepNumber,
                    total: TEXT_SIZES.length,
                })}
                className="flex-1 flex-row gap-1"
            >
                {TEXT_SIZES.map((size) => (
                    <View
                        key={size}
                        className={mergeClasses(
                            'h-1 flex-1 rounded-full',
                            size <= appearance.textSize ? 'bg-accent' : 'bg-track'
                        )}
                    />
                ))}
            </View>
            <IconButton
                icon={AArrowUp}
                variant="plain"
                label={t('appearance.larger')}
                disabled={largerSize === undefined}
                onPress={() => changeSize(largerSize)}
            />
        </View>
    );
}

function TypefacePicker({ appearance, onChange }: AppearanceProps): ReactElement {
    const { t } = useTranslation('reader');
    return (
        <View role="radiogroup" aria-label={t('appearance.typeface')} className="flex-row gap-3">
            {TYPEFACES.map((typeface) => {
                const isSelected = typeface === appearance.typeface;
                return (
                    <Pressable
                        key={typeface}
                        role="radio"
                        aria-label={t(`appearance.${typeface}`)}
                        aria-checked={isSelected}
                        onPress={() => onChange({ ...appearance, typeface })}
                        className={mergeClasses(
                            'flex-1 items-center rounded-card border-2 px-2 py-3',
                            isSelected
                                ? 'border-accent bg-accent-fill'
                                : 'border-transparent bg-fill'
                        )}
                    >
                        <Text
                            allowFontScaling={false}
                            color={isSelected ? 'accent' : 'foreground'}
                            className="text-[28px] leading-[38px]"
                            style={{ fontFamily: TYPEFACE_FONTS[typeface].regular }}
                        >
                            {t('appearance.typefaceSample')}
                        </Text>
                        <Text
                            variant="label"
                            color={isSelected ? 'accent' : 'muted'}
                            className="text-center"
                        >
                            {t(`appearance.${typeface}`)}
                        </Text>
                    </Pressable>
                );
            })}
        </View>
    );
}

export function AppearanceSheet({
    isOpen,
    onClose,
    ...props
}: AppearanceProps & Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
    const { t } = useTranslation('reader');
    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={t('appearance.title')}>
            <View className="gap-3">
                <SizeStepper {...props} />
                <TypefacePicker {...props} />
            </View>
        </Sheet>
    );
}
