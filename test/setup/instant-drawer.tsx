import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface InstantDrawerProps {
    open: boolean;
    drawerType: string;
    renderDrawerContent(): ReactNode;
    children: ReactNode;
}

/** A drawer without animation. The real one stays hidden from queries until frames have run. */
export function InstantDrawer({
    open,
    drawerType,
    renderDrawerContent,
    children,
}: InstantDrawerProps): ReactElement {
    const isPermanent = drawerType === 'permanent';
    return (
        <>
            <View aria-hidden={open && !isPermanent}>{children}</View>
            {(open || isPermanent) && renderDrawerContent()}
        </>
    );
}
