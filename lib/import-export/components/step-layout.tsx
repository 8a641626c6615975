import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ReadableColumn } from '@/components/ui/readable-column';
import { ScreenScrollView } from '@/components/ui/screen';
import { useToastClearance } from '@/hooks/use-toast-clearance';
import { AboveBottomBar } from './above-bottom-bar';

/** The buttons at the bottom of a step, the main one first. */
export function StepActions({ actions }: { actions: ButtonProps[] }): ReactElement {
    const paddingBottom = Math.max(useSafeAreaInsets().bottom, 16);
    return (
        <ReadableColumn
            onLayout={useToastClearance()}
            className="gap-1 pt-2"
            style={{ paddingBottom }}
        >
            {actions.map((action, index) => (
                <Button
                    key={action.label}
                    variant={index === 0 ? 'primary' : 'plain'}
                    {...action}
                />
            ))}
        </ReadableColumn>
    );
}

interface StepLayoutProps {
    actions: ButtonProps[];
    /** For a step that shows only its status. */
    isCentered?: boolean;
    children: ReactNode;
}

/** One step of an import or export: scrolling content above its buttons. */
export function StepLayout({ actions, isCentered, children }: StepLayoutProps): ReactElement {
    return (
        <>
            <AboveBottomBar>
                <ScreenScrollView className={isCentered ? 'justify-center' : undefined}>
                    {children}
                </ScreenScrollView>
            </AboveBottomBar>
            <StepActions actions={actions} />
        </>
    );
}
