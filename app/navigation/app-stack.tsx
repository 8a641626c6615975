import type { ReactElement } from 'react';
import type { StackRoutes } from '@/hooks/use-app-navigation';
import { WithTransferBar } from '@/lib/import-export/components/transfer-bar';
import { ExportScreen } from '@/lib/import-export/screens/export-screen';
import { ImportScreen } from '@/lib/import-export/screens/import-screen';
import { ItemDetailScreen } from '@/lib/item-detail/screens/item-detail-screen';
import { ReaderScreen } from '@/lib/reader/screens/reader-screen';
import { PrivacyScreen } from '@/lib/settings/screens/privacy-screen';
import { AppDrawer } from './app-drawer';
import { createPushStack } from './create-push-stack';

const Stack = createPushStack<StackRoutes>();

function DrawerScreen(): ReactElement {
    return (
        <WithTransferBar>
            <AppDrawer />
        </WithTransferBar>
    );
}

export function AppStack(): ReactElement {
    return (
        <Stack.Navigator>
            <Stack.Screen name="Drawer" component={DrawerScreen} />
            <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
            <Stack.Screen name="Reader" component={ReaderScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
        </Stack.Navigator>
    );
}
