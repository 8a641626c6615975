import { atom, useAtom } from 'jotai';
import omit from 'lodash/omit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import type { Transaction } from '@/stores/db/transaction';

export const AUTOSAVE_DELAY_MS = 500;

/** Text whose write failed, by draft key. It outlives the screen, so leaving loses nothing. */
const failedTextsAtom = atom<Record<string, string>>({});

interface TextDraftOptions {
    /** Identifies the item and its field. */
    draftKey: string;
    storedText: string;
    writeText(transaction: Transaction, text: string): Promise<void>;
}

export interface TextDraft {
    text: string;
    isEditing: boolean;
    hasFailed: boolean;
    startEditing(): void;
    stopEditing(): void;
    changeText(text: string): void;
    saveText(): Promise<void>;
}

interface TypedText {
    text: string;
    /** Set once `text` is written: the `storedText` of that moment, which may be older. */
    storedTextAtWrite?: string;
}

/**
 * Saves text after a pause in typing, on blur, on unmount and when the app leaves the foreground.
 * Typed text takes precedence over `storedText` until it is written and the editing has ended.
 */
export function useTextDraft({ draftKey, storedText, writeText }: TextDraftOptions): TextDraft {
    const { appLifecycle, clock } = useServices();
    const runAction = useAction();
    const [failedTexts, setFailedTexts] = useAtom(failedTextsAtom);
    const failedText = failedTexts[draftKey];
    const [typedText, setTypedText] = useState<TypedText | null>(null);
    const [isEditing, setIsEditing] = useState(false);
    const unsavedTextRef = useRef(failedText);
    const writeCountRef = useRef(0);
    const storedTextRef = useRef(storedText);
    useEffect(() => {
        storedTextRef.current = storedText;
    });

    const isStoredTextUpToDate =
        typedText?.storedTextAtWrite !== undefined &&
        (storedText === typedText.text || storedText !== typedText.storedTextAtWrite);
    if (isStoredTextUpToDate && !isEditing) setTypedText(null);

    async function saveText(): Promise<void> {
        const text = unsavedTextRef.current;
        if (text === undefined) return;
        unsavedTextRef.current = undefined;
        const writeNumber = ++writeCountRef.current;
        const { isDone } = await runAction(
            (store) => store.write((transaction) => writeText(transaction, text)),
            // The lock applies when editing starts. Text that is already typed is always saved.
            { isAllowedWhenLocked: true }
        );
        const isSuperseded =
            writeNumber !== writeCountRef.current || unsavedTextRef.current !== undefined;
        if (isSuperseded) return;
        if (isDone) {
            setTypedText({ text, storedTextAtWrite: storedTextRef.current });
            setFailedTexts((texts) => (draftKey in texts ? omit(texts, draftKey) : texts));
        } else {
            unsavedTextRef.current = text;
            setFailedTexts((texts) => ({ ...texts, [draftKey]: text }));
        }
    }

    const handleSaveEvent = useEffectEvent(() => void saveText());

    useEffect(() => {
        if (!typedText || typedText.storedTextAtWrite !== undefined) return;
        return clock.startTimer(AUTOSAVE_DELAY_MS, () => handleSaveEvent());
    }, [clock, typedText]);

    useEffect(() => {
        const unsubscribe = appLifecycle.subscribe(() => handleSaveEvent());
        return () => {
            unsubscribe();
            handleSaveEvent();
        };
    }, [appLifecycle]);

    return {
        text: typedText?.text ?? failedText ?? storedText,
        isEditing,
        hasFailed: failedText !== undefined,
        startEditing: () => setIsEditing(true),
        stopEditing() {
            setIsEditing(false);
            void saveText();
        },
        changeText(text) {
            unsavedTextRef.current = text;
            setTypedText({ text });
        },
        saveText,
    };
}
