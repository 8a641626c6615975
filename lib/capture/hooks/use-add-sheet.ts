import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import {
    draftErrorAtom,
    draftTextAtom,
    isAddSheetOpenAtom,
} from '@/lib/capture/stores/add-sheet-atoms';
import { LIMITS } from '@/utils/limits';

interface AddSheetControls {
    /** Opens the sheet, or the paywall after the trial. Resolves to whether the sheet opened. */
    openAddSheet(): Promise<boolean>;
    /** Appends the clipboard's text to the draft. */
    pasteIntoDraft(): Promise<void>;
}

export function useAddSheet(): AddSheetControls {
    const { t } = useTranslation(['library', 'capture']);
    const { externalApps } = useServices();
    const runAction = useAction();
    const setIsOpen = useSetAtom(isAddSheetOpenAtom);
    const setDraftText = useSetAtom(draftTextAtom);
    const setDraftError = useSetAtom(draftErrorAtom);

    async function openAddSheet(): Promise<boolean> {
        setDraftError(undefined);
        return (await runAction(() => setIsOpen(true))).isDone;
    }

    async function pasteIntoDraft(): Promise<void> {
        const result = await runAction(() => externalApps.getClipboardText());
        if (!result.isDone) return;
        const text = result.value.trim();
        if (text === '') {
            setDraftError(t('add.emptyClipboard'));
        } else if (text.length > LIMITS.textByteCount) {
            setDraftError(t('capture:refusals.textTooLong'));
        } else {
            setDraftError(undefined);
            setDraftText((draft) =>
                ['', text].includes(draft.trim()) ? text : `${draft}\n${text}`
            );
        }
    }

    return { openAddSheet, pasteIntoDraft };
}
