import { useAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import type { LabelType } from '@/lib/topics/labels';
import { nameDraftAtom } from '@/lib/topics/stores/name-draft-atom';
import { cleanLabel, getLabelKey } from '@/utils/label-key';
import { LIMITS } from '@/utils/limits';

interface NameFormProps {
    type: LabelType;
    initialName?: string;
    submitLabel: string;
    /** Returns why a name that is not empty is refused, if it is. */
    getErrorMessage?(name: string): string | undefined;
    onSubmit(name: string): Promise<void> | void;
}

/** The content of a sheet that asks for the name of a topic or tag. */
export function NameForm({
    type,
    initialName = '',
    submitLabel,
    getErrorMessage,
    onSubmit,
}: NameFormProps): ReactElement {
    const { t } = useTranslation('topics');
    const [draft, setDraft] = useAtom(nameDraftAtom);
    const draftKey = `${type}/${initialName}`;
    const [text, setText] = useState(draft?.key === draftKey ? draft.text : initialName);
    const [errorMessage, setErrorMessage] = useState<string>();
    const [isSubmitting, setIsSubmitting] = useState(false);

    function changeText(newText: string): void {
        setText(newText);
        setDraft(newText === '' ? null : { key: draftKey, text: newText });
        setErrorMessage(undefined);
    }

    async function submitName(): Promise<void> {
        if (isSubmitting) return;
        const name = cleanLabel(text);
        const isEmpty = getLabelKey(name).trim() === '';
        const newErrorMessage = isEmpty ? t('name.empty') : getErrorMessage?.(name);
        setErrorMessage(newErrorMessage);
        if (newErrorMessage) return;
        setIsSubmitting(true);
        await onSubmit(name);
        setIsSubmitting(false);
    }

    return (
        <View className="gap-4">
            <TextField
                label={t('name.label')}
                value={text}
                errorMessage={errorMessage}
                autoFocus
                selectTextOnFocus
                autoCapitalize={type === 'topic' ? 'words' : 'none'}
                enterKeyHint="done"
                submitBehavior="submit"
                maxLength={Math.max(LIMITS.labelLength, initialName.length)}
                onChangeText={changeText}
                onSubmitEditing={submitName}
            />
            <Button label={submitLabel} isLoading={isSubmitting} onPress={submitName} />
        </View>
    );
}
