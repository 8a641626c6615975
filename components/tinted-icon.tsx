import type { ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { getHostTint } from '@/theme/host-tints';
import type { IconComponent } from './ui/icon';

interface TintedIconProps {
    icon: IconComponent;
    size: number;
    /** The same key always has the same tint. */
    tintKey: string;
}

/** Fills its parent with an icon on a tint, in place of a cover. */
export function TintedIcon({ icon: LucideIcon, size, tintKey }: TintedIconProps): ReactElement {
    const tint = getHostTint(tintKey, useColorScheme() === 'dark' ? 'dark' : 'light');
    return (
        <View
            className="flex-1 items-center justify-center"
            style={{ backgroundColor: tint?.background }}
        >
            <LucideIcon size={size} color={tint?.foreground} strokeWidth={1.75} />
        </View>
    );
}
