import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useHostTint } from '@/hooks/use-host-tint';
import type { IconComponent } from './ui/icon';

interface TintedIconProps {
    icon: IconComponent;
    size: number;
    /** The same key always has the same tint. */
    tintKey: string;
}

/** Fills its parent with an icon on a tint, in place of a cover. */
export function TintedIcon({ icon: LucideIcon, size, tintKey }: TintedIconProps): ReactElement {
    const tint = useHostTint(tintKey);
    return (
        <View
            className="flex-1 items-center justify-center"
            style={{ backgroundColor: tint?.background }}
        >
            <LucideIcon size={size} color={tint?.foreground} strokeWidth={1.75} />
        </View>
    );
}
