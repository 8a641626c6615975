import { type ReactElement, useRef } from 'react';
import type { TextInputInstance } from 'react-native';
import { TextInput, type TextInputProps } from '@/components/ui/text-input';
import { useAction } from '@/hooks/use-action';
import { useIsLocked } from '@/hooks/use-is-locked';
import type { TextDraft } from '@/lib/item-detail/hooks/use-text-draft';

/** An input that grows with its text. After the trial, focusing it opens the paywall instead. */
export function DraftInput({
    draft,
    ...props
}: TextInputProps & { draft: TextDraft }): ReactElement {
    const inputRef = useRef<TextInputInstance>(null);
    const runAction = useAction();
    const isLocked = useIsLocked();

    async function handleFocus(): Promise<void> {
        draft.startEditing();
        const { isDone: isAllowed } = await runAction(() => undefined);
        if (!isAllowed) inputRef.current?.blur();
    }

    return (
        <TextInput
            ref={inputRef}
            multiline
            scrollEnabled={false}
            textAlignVertical="top"
            showSoftInputOnFocus={!isLocked}
            onFocus={handleFocus}
            onBlur={draft.stopEditing}
            {...props}
        />
    );
}
