import { useSetAtom } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/use-action';
import { useToast } from '@/hooks/use-toast';
import { deleteLabel, type Label, mergeLabel, renameLabel } from '@/lib/topics/labels';
import { nameDraftAtom } from '@/lib/topics/stores/name-draft-atom';
import { findOrCreateTopic } from '@/stores/db/topics';
import type { Transaction } from '@/stores/db/transaction';

/** The open sheet or dialog. With `mergeTarget`, the merge dialog is open above the sheet. */
type EditorStep =
    | { name: 'create'; label?: undefined; mergeTarget?: undefined }
    | { name: 'menu' | 'rename' | 'merge' | 'delete'; label: Label; mergeTarget?: Label };

export interface LabelEditor {
    step: EditorStep | null;
    /** Opens the paywall in place of `step` after the trial. */
    openStep(step: EditorStep): void;
    closeStep(): void;
    createTopic(name: string): Promise<void>;
    renameLabel(label: Label, name: string): Promise<void>;
    mergeLabel(label: Label, target: Label): Promise<void>;
    deleteLabel(label: Label): Promise<void>;
}

export function useLabelEditor(): LabelEditor {
    const { t } = useTranslation('topics');
    const runAction = useAction();
    const showToast = useToast();
    const setNameDraft = useSetAtom(nameDraftAtom);
    const [step, setStep] = useState<EditorStep | null>(null);

    /** A failed write leaves the step open, with what was typed. */
    async function writeEdit(
        write: (transaction: Transaction) => Promise<unknown>,
        message: string
    ): Promise<void> {
        const { isDone } = await runAction((store) => store.write(write));
        if (!isDone) return;
        setNameDraft(null);
        // The user may have opened another step during a long write.
        setStep((currentStep) => (currentStep === step ? null : currentStep));
        showToast({ message, icon: Check });
    }

    return {
        step,
        openStep: (newStep) => runAction(() => setStep(newStep)),
        closeStep: () => setStep(null),
        createTopic: (name) =>
            writeEdit(
                (transaction) => findOrCreateTopic(transaction, name, 'user'),
                t('create.done', { name })
            ),
        renameLabel: (label, name) =>
            writeEdit(
                (transaction) => renameLabel(transaction, label, name),
                t('rename.done', { name })
            ),
        // A dialog closes before its write, so that a second press cannot repeat it.
        mergeLabel(label, target) {
            setStep(null);
            return writeEdit(
                (transaction) => mergeLabel(transaction, label, target),
                t('merge.done', { name: target.name })
            );
        },
        deleteLabel(label) {
            setStep(null);
            return writeEdit(
                (transaction) => deleteLabel(transaction, label),
                t(`${label.type}.deleted`)
            );
        },
    };
}
