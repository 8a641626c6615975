import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

interface TextFieldProps extends TextInputProps {
    label: string;
    /** Leaves `label` to screen readers, where a title above the field already names it. */
    isLabelHidden?: boolean;
    errorMessage?: string;
}

export function TextField({
    label,
    isLabelHidden = false,
    errorMessage,
    className,
    ...props
}: TextFieldProps): ReactElement {
    // VoiceOver has no live regions.
    useEffect(() => {
        if (errorMessage) AccessibilityInfo.announceForAccessibility(errorMessage);
    }, [errorMessage]);

    return (
        <View className="gap-1.5">
            {!isLabelHidden && (
                <Text aria-hidden variant="footnote" color="muted" className="font-medium">
                    {label}
                </Text>
            )}
            <TextInput
                aria-label={label}
                textAlignVertical={props.multiline ? 'top' : 'center'}
                className={mergeClasses(
                    'min-h-12 rounded-field border border-transparent bg-fill px-3.5 py-3',
                    props.multiline && 'max-h-48 min-h-24',
                    errorMessage && 'border-destructive',
                    className
                )}
                {...props}
            />
            {errorMessage ? (
                <Text role="alert" variant="footnote" color="destructive">
                    {errorMessage}
                </Text>
            ) : null}
        </View>
    );
}
