import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button } from './button';
import { Overlay } from './overlay';
import { Text } from './text';

interface ConfirmDialogProps {
    isOpen: boolean;
    title: string;
    message?: string;
    confirmLabel: string;
    /** Defaults to "Cancel". */
    cancelLabel?: string;
    isDestructive?: boolean;
    /** The owner sets `isOpen` to false in both callbacks. */
    onConfirm(): void;
    onCancel(): void;
}

/** Asks before an action that cannot be undone. `Alert` would show in the first window only. */
export function ConfirmDialog({
    isOpen,
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive = false,
    onConfirm,
    onCancel,
}: ConfirmDialogProps): ReactElement | null {
    const { t } = useTranslation();
    if (!isOpen) {
        return null;
    }
    return (
        <Overlay isOpen onClose={onCancel}>
            <Animated.View entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
                <Pressable
                    aria-hidden
                    onPress={onCancel}
                    className="absolute inset-0 bg-black/45"
                />
                <View pointerEvents="box-none" className="flex-1 justify-center px-6 py-12">
                    <ScrollView
                        role="alertdialog"
                        aria-label={title}
                        alwaysBounceVertical={false}
                        keyboardShouldPersistTaps="handled"
                        className="w-full max-w-[340px] grow-0 self-center rounded-[22px] bg-card"
                        contentContainerClassName="gap-2 p-5"
                    >
                        <Text role="heading" variant="heading" className="pt-1 text-center">
                            {title}
                        </Text>
                        {message ? (
                            <Text color="muted" className="text-center">
                                {message}
                            </Text>
                        ) : null}
                        <Button
                            label={confirmLabel}
                            variant={isDestructive ? 'destructive' : 'primary'}
                            onPress={onConfirm}
                            className="mt-3"
                        />
                        <Button
                            label={cancelLabel ?? t('actions.cancel')}
                            variant="secondary"
                            onPress={onCancel}
                        />
                    </ScrollView>
                </View>
            </Animated.View>
        </Overlay>
    );
}
