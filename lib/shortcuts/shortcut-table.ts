import type { KeyBinding, ShortcutName } from '@/services/keyboard-shortcuts';

interface Shortcut extends Omit<KeyBinding, 'title'> {
    /** False where a text input has its own use for the key, or the action would end the typing. */
    worksWhileTyping: boolean;
}

const SHORTCUTS: Shortcut[] = [
    { name: 'search', key: 'f', hasModifier: true, worksWhileTyping: true },
    { name: 'add', key: 'd', hasModifier: true, worksWhileTyping: true },
    { name: 'newWindow', key: 'n', hasModifier: true, worksWhileTyping: true },
    { name: 'previousItem', key: 'ArrowLeft', hasModifier: true, worksWhileTyping: false },
    { name: 'nextItem', key: 'ArrowRight', hasModifier: true, worksWhileTyping: false },
    { name: 'archive', key: 'e', hasModifier: true, worksWhileTyping: false },
    { name: 'delete', key: 'Backspace', hasModifier: true, worksWhileTyping: false },
    { name: 'escape', key: 'Escape', hasModifier: false, worksWhileTyping: true },
];

export interface ShortcutContext {
    handledNames: ShortcutName[];
    isTyping: boolean;
    hasOpenOverlay: boolean;
}

/** Returns the shortcuts that a window takes. Escape always has something to close or end. */
export function getActiveShortcuts(context: ShortcutContext): Shortcut[] {
    const { handledNames, isTyping, hasOpenOverlay } = context;
    return SHORTCUTS.filter(({ name, worksWhileTyping }) => {
        if (name === 'escape') return true;
        return !hasOpenOverlay && handledNames.includes(name) && (worksWhileTyping || !isTyping);
    });
}
