import type { ShortcutEvent } from '@/modules/keyboard-shortcuts/keyboard-shortcuts-module';
import { createKeyboardShortcuts } from '@/platform/keyboard-shortcuts';
import type { KeyBinding } from '@/services/keyboard-shortcuts';
import { createEmitter } from '@/utils/emitter';

const BINDINGS: KeyBinding[] = [{ name: 'search', title: 'Search', key: 'f', hasModifier: true }];

function subscribeInFirstWindow() {
    const events = createEmitter<ShortcutEvent>();
    const setKeyBindings = jest.fn(async () => {});
    const listener = jest.fn();
    const unsubscribe = createKeyboardShortcuts({
        setKeyBindings,
        addListener: (_eventName, eventListener) => ({ remove: events.subscribe(eventListener) }),
    }).subscribe('first', BINDINGS, listener);
    return { events, listener, setKeyBindings, unsubscribe };
}

test('reports only the shortcuts of its own window', () => {
    const { events, listener } = subscribeInFirstWindow();

    events.emit({ windowId: 'second', name: 'delete' });
    events.emit({ windowId: 'first', name: 'search' });

    expect(listener.mock.calls).toEqual([['search']]);
});

test('releases the keys on unsubscribing', () => {
    const { setKeyBindings, unsubscribe } = subscribeInFirstWindow();

    unsubscribe();

    expect(setKeyBindings).toHaveBeenLastCalledWith('first', []);
});
