import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isTextLarge } from '@/components/large-text';
import { type Action, ActionSheet } from '@/components/ui/action-sheet';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Sheet } from '@/components/ui/sheet';
import type { LabelEditor } from '@/lib/topics/hooks/use-label-editor';
import { findLabelByName, type Label, type LabelType } from '@/lib/topics/labels';
import { MergeTargetPicker } from './merge-target-picker';
import { NameForm } from './name-form';

interface LabelDialogsProps {
    type: LabelType;
    labels: readonly Label[];
    editor: LabelEditor;
}

function LabelMenu({ type, labels, editor }: LabelDialogsProps): ReactElement {
    const { t } = useTranslation('topics');
    const label = editor.step?.name === 'menu' ? editor.step.label : undefined;
    const openStep = (name: 'rename' | 'merge' | 'delete'): void =>
        label && editor.openStep({ name, label });
    const actions: Action[] = [
        { label: t('rename.action'), icon: Pencil, onPress: () => openStep('rename') },
        {
            label: t('merge.action'),
            icon: Merge,
            disabled: labels.length < 2,
            onPress: () => openStep('merge'),
        },
        {
            label: t(`${type}.deleteAction`),
            icon: Trash,
            isDestructive: true,
            onPress: () => openStep('delete'),
        },
    ];
    return (
        <ActionSheet
            isOpen={label !== undefined}
            title={label?.name}
            actions={actions}
            onClose={editor.closeStep}
        />
    );
}

function CreateSheet({ labels, editor }: LabelDialogsProps): ReactElement {
    const { t } = useTranslation('topics');
    function getErrorMessage(name: string): string | undefined {
        const existingLabel = findLabelByName(labels, name);
        return existingLabel && t('topic.exists', { name: existingLabel.name });
    }
    return (
        <Sheet
            isOpen={editor.step?.name === 'create'}
            title={t('create.title')}
            onClose={editor.closeStep}
        >
            <NameForm
                type="topic"
                submitLabel={t('create.submit')}
                getErrorMessage={getErrorMessage}
                onSubmit={editor.createTopic}
            />
        </Sheet>
    );
}

function RenameSheet({ type, labels, editor }: LabelDialogsProps): ReactElement {
    const { t } = useTranslation(['topics', 'common']);
    const label = editor.step?.name === 'rename' ? editor.step.label : undefined;

    async function submitName(name: string): Promise<void> {
        if (!label || name === label.name) return editor.closeStep();
        const existingLabel = findLabelByName(labels, name);
        if (!existingLabel || existingLabel.id === label.id) return editor.renameLabel(label, name);
        editor.openStep({ name: 'rename', label, mergeTarget: existingLabel });
    }

    return (
        <Sheet
            isOpen={label !== undefined}
            title={t(`${type}.renameTitle`)}
            onClose={editor.closeStep}
        >
            <NameForm
                key={label?.id}
                type={type}
                initialName={label?.name}
                submitLabel={t('common:actions.save')}
                onSubmit={submitName}
            />
        </Sheet>
    );
}

function MergeSheet({ labels, editor }: LabelDialogsProps): ReactElement {
    const { t } = useTranslation('topics');
    const label = editor.step?.name === 'merge' ? editor.step.label : undefined;
    // A title of several lines would leave no room for the list.
    const hasLargeText = isTextLarge();
    return (
        <Sheet
            isOpen={label !== undefined}
            title={hasLargeText ? t('merge.action') : t('merge.pickerTitle', { name: label?.name })}
            layout="list"
            onClose={editor.closeStep}
        >
            {label && (
                <MergeTargetPicker
                    source={label}
                    labels={labels}
                    onPick={(mergeTarget) => editor.openStep({ name: 'merge', label, mergeTarget })}
                />
            )}
        </Sheet>
    );
}

function Confirmation({ type, editor }: LabelDialogsProps): ReactElement | null {
    const { t } = useTranslation('topics');
    const { step } = editor;
    if (step?.name === 'delete') {
        return (
            <ConfirmDialog
                isOpen
                title={t(`${type}.deleteTitle`, { name: step.label.name })}
                message={t(`${type}.deleteMessage`)}
                confirmLabel={t(`${type}.deleteAction`)}
                isDestructive
                onConfirm={() => editor.deleteLabel(step.label)}
                onCancel={editor.closeStep}
            />
        );
    }
    if (!step?.mergeTarget) return null;
    const { name, label, mergeTarget } = step;
    const titleKey = name === 'rename' ? 'merge.nameInUseTitle' : 'merge.title';
    return (
        <ConfirmDialog
            isOpen
            title={t(titleKey, { name: mergeTarget.name })}
            message={t(`${type}.mergeMessage`, { source: label.name, target: mergeTarget.name })}
            confirmLabel={t('merge.submit')}
            onConfirm={() => editor.mergeLabel(label, mergeTarget)}
            onCancel={() => editor.openStep({ name, label })}
        />
    );
}

/** The sheet or dialog of the editor's current step. */
export function LabelDialogs(props: LabelDialogsProps): ReactElement {
    return (
        <>
            <LabelMenu {...props} />
            <CreateSheet {...props} />
            <RenameSheet {...props} />
            <MergeSheet {...props} />
            <Confirmation {...props} />
        </>
    );
}
