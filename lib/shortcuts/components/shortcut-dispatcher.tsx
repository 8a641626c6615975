import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useHasOpenOverlay } from '@/components/ui/overlay';
import { useIsTyping } from '@/hooks/use-is-typing';
import { useServices } from '@/hooks/use-services';
import { shortcutHandlersAtom } from '@/hooks/use-shortcut';
import { getActiveShortcuts } from '@/lib/shortcuts/shortcut-table';
import type { ShortcutName } from '@/services/keyboard-shortcuts';

/** Binds the keys that this window has handlers for, and runs the handler of a pressed one. */
export function ShortcutDispatcher({ windowId }: { windowId: string }): null {
    const { t } = useTranslation('windows');
    const { keyboardShortcuts } = useServices();
    const navigation = useNavigation();
    const handlers = useAtomValue(shortcutHandlersAtom);
    const isTyping = useIsTyping();
    const hasOpenOverlay = useHasOpenOverlay();

    function handleEscape(): void {
        if (isTyping) Keyboard.dismiss();
        else if (navigation.canGoBack()) navigation.goBack();
    }

    const runShortcut = useEffectEvent((name: ShortcutName) => {
        const handler = handlers.filter((candidate) => candidate.name === name).at(-1);
        if (handler) handler.run();
        else if (name === 'escape') handleEscape();
    });

    useEffect(() => {
        const handledNames = handlers.map(({ name }) => name);
        const bindings = getActiveShortcuts({ handledNames, isTyping, hasOpenOverlay }).map(
            ({ name, key, hasModifier }) => ({
                name,
                key,
                hasModifier,
                title: t(name === 'newWindow' ? 'newWindow' : `shortcuts.${name}`),
            })
        );
        return keyboardShortcuts.subscribe(windowId, bindings, (name) => runShortcut(name));
    }, [handlers, hasOpenOverlay, isTyping, keyboardShortcuts, t, windowId]);

    return null;
}
