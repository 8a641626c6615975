import type { ReactElement } from 'react';
import { Icon, type IconComponent } from './icon';
import { Pressable } from './pressable';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

/** One entry of an `ActionSheet` or an `ActionBar`. */
export interface Action {
    label: string;
    icon: IconComponent;
    onPress(): void;
    isDestructive?: boolean;
    disabled?: boolean;
}

function ActionRow({ label, icon, isDestructive, ...props }: Action): ReactElement {
    const color = isDestructive ? 'destructive' : 'foreground';
    return (
        <Pressable
            feedback="dim"
            className="min-h-[52px] flex-row items-center gap-4 py-2"
            {...props}
        >
            <Icon icon={icon} size={22} color={color} />
            <Text variant="list" color={color} className="flex-1">
                {label}
            </Text>
        </Pressable>
    );
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
    actions: Action[];
}

/** A menu. Choosing an action calls `onClose` first, so the action may open another sheet. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
    return (
        <Sheet {...sheetProps}>
            {actions.map((action) => (
                <ActionRow
                    key={action.label}
                    {...action}
                    onPress={() => {
                        sheetProps.onClose();
                        action.onPress();
                    }}
                />
            ))}
        </Sheet>
    );
}
