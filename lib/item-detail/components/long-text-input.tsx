import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useToast } from '@/hooks/use-toast';
import type { TextDraft } from '@/lib/item-detail/hooks/use-text-draft';
import { joinTextParts, replaceTextPart, splitTextParts } from '@/lib/item-detail/text-parts';
import { LIMITS } from '@/utils/limits';
import { DraftInput } from './draft-input';

interface LongTextInputProps {
    draft: TextDraft;
    label: string;
    placeholder: string;
    className: string;
    /** The parent clips the text and has its own button to show more. */
    isCollapsed?: boolean;
}

/** Edits text of any permitted length: a long text is shown part by part, with one input each. */
export function LongTextInput(props: LongTextInputProps): ReactElement {
    const { draft, label, isCollapsed = false, ...inputProps } = props;
    const { t } = useTranslation('item-detail');
    const showToast = useToast();
    const [visiblePartCount, setVisiblePartCount] = useState(1);
    // Typing keeps the boundaries between parts. Only text from elsewhere is split again.
    const [{ text, parts }, setSplitText] = useState(() => ({
        text: draft.text,
        parts: splitTextParts(draft.text),
    }));
    if (text !== draft.text) setSplitText({ text: draft.text, parts: splitTextParts(draft.text) });

    function changePart(partIndex: number, partText: string): void {
        const newParts = replaceTextPart(parts, partIndex, partText);
        const newText = joinTextParts(newParts);
        const hasGrown = newText.length > text.length;
        if (hasGrown && new TextEncoder().encode(newText).length > LIMITS.textByteCount) {
            showToast({ message: t('toasts.textTooLong'), icon: CircleAlert });
            return;
        }
        setSplitText({ text: newText, parts: newParts });
        draft.changeText(newText);
    }

    return (
        <>
            {parts.slice(0, visiblePartCount).map((part, index) => (
                <DraftInput
                    key={index}
                    draft={draft}
                    aria-label={
                        index === 0 ? label : t('editing.partLabel', { label, number: index + 1 })
                    }
                    value={part.text}
                    onChangeText={(partText) => changePart(index, partText)}
                    {...inputProps}
                />
            ))}
            {!isCollapsed && visiblePartCount < parts.length && (
                <Button
                    variant="link"
                    size="small"
                    label={t('actions.showMore')}
                    className="mt-2 self-start"
                    onPress={() => setVisiblePartCount(visiblePartCount + 1)}
                />
            )}
        </>
    );
}
