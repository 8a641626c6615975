import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { TILE_COLORS, type TileColorName } from '@/theme/colors';
import { Icon, type IconComponent } from './icon';
import { Pressable } from './pressable';
import { Text, type TextColor } from './text';

/** From this system text scale a row leaves out its tile, so that words fit on one line. */
const TILELESS_FONT_SCALE = 1.7;

export function SectionTitle({ title }: { title: string }): ReactElement {
    return (
        <Text role="heading" variant="footnote" color="muted" className="px-3.5 font-medium">
            {title}
        </Text>
    );
}

interface GroupedSectionProps {
    title?: string;
    footer?: ReactNode;
    children: ReactNode;
}

/** A card of `GroupedRow`s, for a screen with `bg-grouped-background`. */
export function GroupedSection({ title, footer, children }: GroupedSectionProps): ReactElement {
    return (
        <View className="gap-1.5 pb-5">
            {title ? <SectionTitle title={title} /> : null}
            <View className="overflow-hidden rounded-card bg-card">
                {/* Every row draws a separator above itself; the margin clips the first one. */}
                <View className="-mt-px">{children}</View>
            </View>
            {footer ? (
                <Text variant="footnote" color="muted" className="px-3.5">
                    {footer}
                </Text>
            ) : null}
        </View>
    );
}

export function IconTile({
    icon,
    color,
}: {
    icon: IconComponent;
    color: TileColorName;
}): ReactElement {
    return (
        <View
            className="h-[30px] w-[30px] items-center justify-center rounded-tile"
            style={{ backgroundColor: TILE_COLORS[color] }}
        >
            <Icon icon={icon} size={18} color="white" />
        </View>
    );
}

interface GroupedRowProps {
    title: string;
    titleColor?: TextColor;
    subtitle?: string;
    /** Usually an `IconTile`. */
    start?: ReactNode;
    /** A switch, a button or a value. A row with `onPress` defaults to a chevron; `null` hides it. */
    end?: ReactNode;
    onPress?(): void;
    disabled?: boolean;
}

export function GroupedRow({
    title,
    titleColor,
    subtitle,
    start,
    onPress,
    end = onPress && <Icon icon={ChevronRight} size={18} color="muted" />,
    disabled,
}: GroupedRowProps): ReactElement {
    const isTileShown = PixelRatio.getFontScale() < TILELESS_FONT_SCALE;
    const content = (
        <View className="flex-row items-center gap-3 ps-3.5">
            {start && isTileShown ? <View className="py-2.5">{start}</View> : null}
            <View className="min-h-[51px] flex-1 flex-row items-center gap-3 self-stretch border-t border-border py-2 pe-3.5">
                <View className="flex-1">
                    <Text variant="list" color={titleColor}>
                        {title}
                    </Text>
                    {subtitle ? (
                        <Text variant="footnote" color="muted">
                            {subtitle}
                        </Text>
                    ) : null}
                </View>
                {end ? <View className="max-w-[50%]">{end}</View> : null}
            </View>
        </View>
    );

    if (!onPress) {
        return content;
    }
    return (
        <Pressable feedback="dim" onPress={onPress} disabled={disabled}>
            {content}
        </Pressable>
    );
}
