import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Pager } from '../pager';

const onPageIndexChange = jest.fn();

function createPager(pageKeys: string[], pageIndex: number) {
    return (
        <Pager testID="pager" pageIndex={pageIndex} onPageIndexChange={onPageIndexChange}>
            {pageKeys.map((key) => (
                <View key={key} />
            ))}
        </Pager>
    );
}

function emitNativeEvent(eventName: string, nativeEvent: object): Promise<unknown> {
    return fireEvent(screen.getByTestId('pager'), eventName, { nativeEvent });
}

afterEach(() => onPageIndexChange.mockClear());

test('a selected page is reported only when the swipe has settled', async () => {
    await render(createPager(['a', 'b'], 0));
    await emitNativeEvent('pageScrollStateChanged', { pageScrollState: 'dragging' });
    await emitNativeEvent('pageSelected', { position: 1 });
    expect(onPageIndexChange).not.toHaveBeenCalled();

    await emitNativeEvent('pageScrollStateChanged', { pageScrollState: 'idle' });

    expect(onPageIndexChange.mock.calls).toEqual([[1]]);
});

test('a new first page mounts a new native pager at the new index', async () => {
    await render(createPager(['b', 'c'], 0));
    const firstPager = screen.getByTestId('pager');

    await screen.rerender(createPager(['a', 'b', 'c'], 1));

    expect(screen.getByTestId('pager') === firstPager).toBe(false);
    expect(screen.getByTestId('pager')).toHaveProp('initialPage', 1);
});

test('an appended page keeps the native pager', async () => {
    await render(createPager(['a', 'b'], 1));
    const firstPager = screen.getByTestId('pager');

    await screen.rerender(createPager(['a', 'b', 'c'], 1));

    expect(screen.getByTestId('pager') === firstPager).toBe(true);
});
