import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from '@/services/pager';

export function Pager({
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

    // Android selects a page when the finger lifts. Reporting it then would let the parent replace
    // the pages while they still move, so the report waits for the idle state.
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

const styles = StyleSheet.create({ pager: { flex: 1 } });
