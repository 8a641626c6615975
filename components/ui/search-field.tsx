import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput, type TextInputProps } from './text-input';

interface SearchFieldProps extends TextInputProps {
    value: string;
    onChangeText(text: string): void;
    /** Also the screen-reader label. */
    placeholder: string;
}

/** `className` styles the box; all other props go to the input. */
export function SearchField({ className, ...props }: SearchFieldProps): ReactElement {
    const { t } = useTranslation();
    return (
        <View
            className={mergeClasses('flex-row items-center rounded-field bg-fill ps-3', className)}
        >
            <Icon icon={Search} size={18} color="muted" />
            <TextInput
                role="searchbox"
                aria-label={props.placeholder}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                className="min-h-11 min-w-0 flex-1 px-2"
                {...props}
            />
            {props.value !== '' && (
                <IconButton
                    icon={CircleX}
                    variant="muted"
                    label={t('actions.clearSearch')}
                    onPress={() => props.onChangeText('')}
                />
            )}
        </View>
    );
}
