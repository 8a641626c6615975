import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider as JotaiProvider } from 'jotai';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ActionSheet } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { OverlayHost } from '@/components/ui/overlay';
import { ToastHost } from '@/components/ui/toast-host';
import { ServicesContext } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import { createI18n } from '@/locales/create-i18n';
import type { Services } from '@/services/services';
import { createFakeClock } from '@/test/fakes/clock';

/** A menu whose Delete asks first, and then shows a toast with Undo. */
function DeleteFlow({ onUndo }: { onUndo(): void }): ReactElement {
    const [openOverlay, setOpenOverlay] = useState<'menu' | 'dialog' | null>(null);
    const showToast = useToast();
    return (
        <>
            <Button label="More" onPress={() => setOpenOverlay('menu')} />
            <ActionSheet
                isOpen={openOverlay === 'menu'}
                onClose={() => setOpenOverlay(null)}
                actions={[
                    { label: 'Delete', icon: Trash, onPress: () => setOpenOverlay('dialog') },
                ]}
            />
            <ConfirmDialog
                isOpen={openOverlay === 'dialog'}
                title="Delete this item?"
                confirmLabel="Confirm"
                onCancel={() => setOpenOverlay(null)}
                onConfirm={() => {
                    setOpenOverlay(null);
                    showToast({ message: 'Deleted', action: { label: 'Undo', onPress: onUndo } });
                }}
            />
        </>
    );
}

async function renderDeleteFlow() {
    const clock = createFakeClock();
    const onUndo = jest.fn();
    await render(
        <JotaiProvider>
            <I18nextProvider i18n={createI18n(['en'])}>
                <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
                    <ServicesContext value={{ clock } as Partial<Services> as Services}>
                        <OverlayHost>
                            <DeleteFlow onUndo={onUndo} />
                        </OverlayHost>
                        <ToastHost />
                    </ServicesContext>
                </SafeAreaInsetsContext>
            </I18nextProvider>
        </JotaiProvider>
    );
    return { clock, onUndo };
}

async function pressButtons(...names: string[]) {
    for (const name of names) await fireEvent.press(screen.getByRole('button', { name }));
}

test('hides the screen from screen readers while a sheet is open', async () => {
    await renderDeleteFlow();

    await pressButtons('More');

    expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
});

test('unmounts a sheet whose action opens a dialog, and keeps the dialog open', async () => {
    await renderDeleteFlow();

    await pressButtons('More', 'Delete');

    expect(screen.queryByText('Delete', { includeHiddenElements: true })).toBeNull();
    expect(screen.getByText('Delete this item?')).toBeOnTheScreen();
});

test('closes a sheet with the platform’s back action', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderDeleteFlow();
    await pressButtons('More');

    if (Platform.OS === 'android') await act(() => addBackListener.mock.lastCall?.[1]());
    else await fireEvent(screen.getByTestId('overlay'), 'accessibilityEscape');

    expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
});

test('announces a toast to screen readers', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    await renderDeleteFlow();

    await pressButtons('More', 'Delete', 'Confirm');

    expect(announce).toHaveBeenCalledWith('Deleted');
});

test('runs the action of a toast once and removes the toast', async () => {
    const { onUndo } = await renderDeleteFlow();

    await pressButtons('More', 'Delete', 'Confirm', 'Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Deleted')).toBeNull();
});

test('removes a toast with an action after 8 seconds', async () => {
    const { clock } = await renderDeleteFlow();
    await pressButtons('More', 'Delete', 'Confirm');

    await act(() => clock.advanceTime(7_999));
    expect(screen.getByText('Deleted')).toBeOnTheScreen();

    await act(() => clock.advanceTime(1));
    expect(screen.queryByText('Deleted')).toBeNull();
});
