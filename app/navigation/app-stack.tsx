import type { ReactElement } from 'react';
import type { StackRoutes } from '@/hooks/use-app-navigation';
import { PrivacyScreen } from '@/lib/settings/screens/privacy-screen';
import { AppDrawer } from './app-drawer';
import { createPushStack } from './create-push-stack';

const Stack = createPushStack<StackRoutes>();

export function AppStack(): ReactElement {
    return (
        <Stack.Navigator>
            <Stack.Screen name="Drawer" component={AppDrawer} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </Stack.Navigator>
    );
}
