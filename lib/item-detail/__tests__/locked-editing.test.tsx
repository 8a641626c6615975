import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createStore, Provider as JotaiProvider } from 'jotai';
import { I18nextProvider } from 'react-i18next';
import { RuntimeProvider } from '@/app/runtime-provider';
import { isPaywallOpenAtom } from '@/hooks/use-action';
import { NoteField } from '@/lib/item-detail/components/note-field';
import { createI18n } from '@/locales/create-i18n';
import { getItems } from '@/stores/db/item-queries';
import { createTestServices } from '@/test/create-test-services';
import { insertTestItem } from '@/test/insert-test-item';
import { expectStoredItem, typeText } from '@/test/item-detail-screen';
import { endTrial } from '@/test/purchase';
import { launchApp } from '@/test/render-app';

async function renderNoteField() {
    const runtime = await launchApp(createTestServices()).getRuntime();
    const { store } = runtime;
    const itemId = await insertTestItem(store);
    const items = await getItems(store, [itemId]);
    const windowState = createStore();
    await render(
        <JotaiProvider store={windowState}>
            <I18nextProvider i18n={createI18n(['en'])}>
                <RuntimeProvider runtime={runtime}>
                    {items.map((item) => (
                        <NoteField key={item.id} item={item} />
                    ))}
                </RuntimeProvider>
            </I18nextProvider>
        </JotaiProvider>
    );
    return { store, itemId, windowState };
}

test('after the trial, focusing a field opens the paywall and no keyboard', async () => {
    const { store, windowState } = await renderNoteField();
    await endTrial(store);

    await fireEvent(screen.getByLabelText('Note'), 'focus');

    await waitFor(() => {
        expect(windowState.get(isPaywallOpenAtom)).toBe(true);
        expect(screen.getByLabelText('Note')).toHaveProp('showSoftInputOnFocus', false);
    });
});

test('text that was typed before the trial ended is saved', async () => {
    const { store, itemId } = await renderNoteField();
    await typeText('Note', 'Bring cash');
    await endTrial(store);

    await fireEvent(screen.getByLabelText('Note'), 'blur');

    await expectStoredItem(store, itemId, { note: 'Bring cash' });
});
