import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from '@/services/pager';

function NativePager({
    pageIndex,
    onPageIndexChange,
    isSwipeEnabled = true,
    children,
    testID,
}: PagerProps): ReactElement {
    const pagerRef = useRef<PagerView>(null);
    const visibleIndexRef = useRef(pageIndex);
    const isSwipingRef = useRef(false);

    useEffect(() => {
        if (visibleIndexRef.current === pageIndex) return;
        visibleIndexRef.current = pageIndex;
        pagerRef.current?.setPageWithoutAnimation(pageIndex);
    }, [pageIndex]);

    // iOS selects a page during the swipe. Reporting it then would let the parent replace the pages
    // while they still move, so the report waits for the idle state.
    function reportSettledPage(): void {
        if (isSwipingRef.current || visibleIndexRef.current === pageIndex) return;
        onPageIndexChange(visibleIndexRef.current);
    }

    return (
        <PagerView
            ref={pagerRef}
            testID={testID}
            style={styles.pager}
            initialPage={pageIndex}
            scrollEnabled={isSwipeEnabled}
            onPageSelected={({ nativeEvent }) => {
                visibleIndexRef.current = nativeEvent.position;
                reportSettledPage();
            }}
            onPageScrollStateChanged={({ nativeEvent }) => {
                isSwipingRef.current = nativeEvent.pageScrollState !== 'idle';
                reportSettledPage();
            }}
        >
            {children.map((page) => (
                <View key={page.key} collapsable={false}>
                    {page}
                </View>
            ))}
        </PagerView>
    );
}

/**
 * A new first page renumbers the pages and remounts them. The native pagers would keep their index,
 * or clamp it to the last page and report that as a selection.
 */
export function Pager(props: PagerProps): ReactElement {
    return <NativePager key={props.children[0]?.key} {...props} />;
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
