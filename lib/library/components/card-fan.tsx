import Image from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '@/components/ui/icon';
import { TILE_COLORS } from '@/theme/colors';

const CORAL = '#ff6b61';

interface FanCardProps {
    icon: IconComponent;
    color: string;
    /** -1, 0 or 1: the direction in which the card leans. */
    side: number;
}

function FanCard({ icon, color, side }: FanCardProps): ReactElement {
    return (
        <View
            className="absolute w-24 rounded-card bg-card p-1.5 pb-2.5"
            style={{
                boxShadow: '0 6px 20px rgba(0, 0, 0, 0.14)',
                transform: [
                    { translateX: side * 56 },
                    { translateY: Math.abs(side) * 20 },
                    { rotate: `${side * 11}deg` },
                ],
            }}
        >
            <View
                className="h-[76px] items-center justify-center rounded-tile"
                style={{ backgroundColor: color }}
            >
                <Icon icon={icon} size={26} color="white" />
            </View>
            <View className="mx-1 mt-2.5 h-[7px] rounded-full bg-border" />
            <View className="ms-1 mt-1.5 h-[7px] w-10 rounded-full bg-border" />
        </View>
    );
}

/** The illustration of the empty library. */
export function CardFan(): ReactElement {
    return (
        <View aria-hidden className="h-[152px] w-60 items-center">
            <FanCard icon={Image} color={TILE_COLORS.yellow} side={-1} />
            <FanCard icon={Quote} color={CORAL} side={1} />
            <FanCard icon={Link} color={TILE_COLORS.brand} side={0} />
        </View>
    );
}
