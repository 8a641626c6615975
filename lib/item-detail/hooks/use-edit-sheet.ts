import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAction } from '@/hooks/use-action';

interface EditSheet {
    isOpen: boolean;
    openSheet(): void;
    closeSheet(): void;
}

/** The state of a sheet that edits an item. After the trial, the paywall opens in its place. */
export function useEditSheet(): EditSheet {
    const runAction = useAction();
    const [isOpen, setIsOpen] = useState(false);
    return {
        isOpen,
        openSheet() {
            Keyboard.dismiss();
            void runAction(() => setIsOpen(true));
        },
        closeSheet: () => setIsOpen(false),
    };
}
