import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { mergeClasses } from '@/theme/merge-classes';

interface SelectionMarkProps {
    isSelected: boolean;
    /** Moves the check circle to the corner that text leaves free. */
    isOverText: boolean;
}

/** Lies over a cover during a selection: a check circle, and a ring when it is selected. */
export function SelectionMark({ isSelected, isOverText }: SelectionMarkProps): ReactElement {
    return (
        <>
            {isSelected && (
                <View className="absolute -inset-1 rounded-[18px] border-2 border-accent" />
            )}
            <View
                className={mergeClasses(
                    'absolute h-6 w-6 items-center justify-center rounded-full border-2 border-white',
                    isOverText ? 'bottom-2 end-2' : 'start-2 top-2',
                    isSelected ? 'bg-brand' : 'bg-black/25'
                )}
            >
                {isSelected && <Icon icon={Check} size={13} color="white" strokeWidth={3} />}
            </View>
        </>
    );
}
