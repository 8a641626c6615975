import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PagerProps } from '@/services/pager';

/**
 * Mounts every page and hides all but the current one from queries. To swipe, call
 * `fireEvent(screen.getByTestId(testID), 'pageIndexChange', pageIndex)`.
 */
export function FakePager({ pageIndex, children, testID }: PagerProps): ReactElement {
    return (
        <View testID={testID}>
            {children.map((page, index) => (
                <View key={page.key} aria-hidden={index !== pageIndex}>
                    {page}
                </View>
            ))}
        </View>
    );
}
