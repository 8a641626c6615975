import { useIsFocused } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useToastClearance } from '@/hooks/use-toast-clearance';
import {
    type TransferStatus,
    useTransferStatus,
} from '@/lib/import-export/hooks/use-transfer-status';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { AboveBottomBar } from './above-bottom-bar';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

function TransferBar({ route, icon, title, subtitle, progress }: TransferStatus): ReactElement {
    const navigation = useAppNavigation();
    const { bottom, left, right } = useSafeAreaInsets();
    return (
        <View
            onLayout={useToastClearance()}
            className="border-t border-border bg-card"
            style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
        >
            <Pressable
                feedback="dim"
                onPress={() => navigation.navigate(route)}
                className="w-full max-w-readable flex-row items-center gap-3 self-center px-4 py-2.5"
            >
                <View className="h-11 w-11 items-center justify-center rounded-field bg-accent-fill">
                    <Icon icon={icon} color="accent" />
                </View>
                <View className="flex-1">
                    <Text variant="cardTitle" {...LINE_PROPS}>
                        {title}
                    </Text>
                    <Text variant="footnote" color="muted" {...LINE_PROPS}>
                        {subtitle}
                    </Text>
                    {progress !== undefined && (
                        <ProgressBar progress={progress} label={title} className="mt-1" />
                    )}
                </View>
                <Icon icon={ChevronRight} size={18} color="muted" />
            </Pressable>
        </View>
    );
}

/** Shows an import or export below `children`, the screens that stay usable while it runs. */
export function WithTransferBar({ children }: { children: ReactNode }): ReactElement {
    const status = useTransferStatus();
    const isVisible = useIsFocused() && status !== null;
    return (
        <View className="flex-1">
            <AboveBottomBar hasBar={isVisible}>{children}</AboveBottomBar>
            {isVisible && <TransferBar {...status} />}
        </View>
    );
}
