import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, type RefObject, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { useWindowHeight, useWindowWidth } from '@/hooks/use-window-size';
import { useHeading } from '@/lib/item-detail/hooks/use-heading';
import { getBannerHeight, isEdgeToEdge } from '@/lib/item-detail/item-pictures';
import type { Item } from '@/stores/db/item-types';
import { DetailScrollView } from './detail-scroll-view';
import { HEADER_HEIGHT } from './header-row';
import { type HeaderActions, ItemHeader } from './item-header';
import { SavedText } from './saved-text';

const BAR_FADE_DURATION_MS = 150;
const DETAILS_COLUMN_WIDTH = 440;
/** The scroll distance after which the first line of the title has passed under the header. */
const TITLE_SCROLL_DISTANCE = 44;

export interface ItemLayoutProps {
    item: Item;
    isCurrent: boolean;
    headerActions: HeaderActions;
    /** Absent for a text item, which shows its saved text instead. */
    media: ReactNode;
    details: ReactNode;
    actionBar: ReactNode;
    /** Keeps the scroll position when a resize replaces one layout with the other. */
    positionRef: RefObject<number>;
}

function HeaderBackground(props: { height: number; isVisible: boolean }): ReactElement {
    const { height, isVisible } = props;
    const { background, border } = useThemeColors();
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: withTiming(isVisible ? 1 : 0, { duration: BAR_FADE_DURATION_MS }),
    }));
    return (
        <Animated.View
            pointerEvents={isVisible ? 'auto' : 'none'}
            style={[
                styles.headerBackground,
                { height, backgroundColor: background, borderColor: border },
                fadeStyle,
            ]}
        />
    );
}

/** One column. Media starts at the window's top edge and scrolls away under the header. */
export function StackedLayout(props: ItemLayoutProps): ReactElement {
    const { item, isCurrent, headerActions, media, details, actionBar, positionRef } = props;
    const headerHeight = useSafeAreaInsets().top + HEADER_HEIGHT;
    const window = { width: useWindowWidth(), height: useWindowHeight() };
    const isFocused = useIsFocused();
    const heading = useHeading(item);
    const [isBarVisible, setIsBarVisible] = useState(false);
    const [isTitleHidden, setIsTitleHidden] = useState(false);

    const bannerHeight = media ? getBannerHeight(item, window) : headerHeight;
    const isOverMedia = Boolean(media) && !isBarVisible;

    function handleScroll(offset: number): void {
        const distancePastBanner = offset - (bannerHeight - headerHeight);
        setIsBarVisible(distancePastBanner > 0);
        setIsTitleHidden(distancePastBanner > TITLE_SCROLL_DISTANCE && item.kind !== 'text');
    }

    return (
        <View className="flex-1">
            {isCurrent && isFocused && isOverMedia && isEdgeToEdge(item, window.width) && (
                <StatusBar style="light" />
            )}
            <ItemHeader
                mediaOverlap={isOverMedia ? 'all' : 'none'}
                title={isTitleHidden ? heading : undefined}
                {...headerActions}
            />
            <HeaderBackground height={headerHeight} isVisible={isBarVisible} />
            <DetailScrollView
                positionRef={positionRef}
                leadingHeight={bannerHeight - headerHeight}
                onOffsetChange={handleScroll}
            >
                <View style={{ height: bannerHeight }}>{media}</View>
                <View className="w-full max-w-readable gap-4 self-center px-4 pb-6">
                    {!media && (
                        <View className="mt-1 overflow-hidden rounded-card">
                            <SavedText item={item} isCollapsible />
                        </View>
                    )}
                    <View className={media ? 'pt-4' : 'pt-1'}>{details}</View>
                </View>
            </DetailScrollView>
            {actionBar}
        </View>
    );
}

/** Media or saved text beside a column of details. */
export function SideBySideLayout(props: ItemLayoutProps): ReactElement {
    const { item, headerActions, media, details, actionBar, positionRef } = props;
    const paddingTop = useSafeAreaInsets().top + HEADER_HEIGHT;
    return (
        <View className="flex-1 flex-row">
            <ItemHeader mediaOverlap={media ? 'back' : 'none'} {...headerActions} />
            {media ? (
                <View className="flex-1">{media}</View>
            ) : (
                <View className="flex-1 bg-text-card-background" style={{ paddingTop }}>
                    <DetailScrollView positionRef={positionRef}>
                        <View className="w-full max-w-readable grow justify-center self-center px-8 pb-20">
                            <SavedText item={item} isCollapsible={false} />
                        </View>
                    </DetailScrollView>
                </View>
            )}
            <View
                className="border-s border-border"
                style={{ width: DETAILS_COLUMN_WIDTH, paddingTop }}
            >
                <DetailScrollView positionRef={media ? positionRef : undefined}>
                    <View className="px-6 pb-6 pt-2">{details}</View>
                </DetailScrollView>
                {actionBar}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    headerBackground: {
        position: 'absolute',
        top: 0,
        start: 0,
        end: 0,
        zIndex: 10,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
});
