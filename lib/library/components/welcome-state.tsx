import Clipboard from 'lucide-react-native/icons/clipboard';
import ShareOnIos from 'lucide-react-native/icons/share';
import ShareOnAndroid from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useServices } from '@/hooks/use-services';
import { useAddSheet } from '@/lib/capture/hooks/use-add-sheet';
import { CardFan } from './card-fan';

/** The platform's share symbol, for use inside a line of text. */
function ShareSymbol(): ReactElement {
    const { platform } = useServices().device;
    return (
        <View style={{ transform: [{ translateY: 2 }] }}>
            <Icon icon={platform === 'ios' ? ShareOnIos : ShareOnAndroid} size={16} color="muted" />
        </View>
    );
}

/** What a library without any item shows. */
export function WelcomeState(): ReactElement {
    const { t } = useTranslation('library');
    const navigation = useAppNavigation();
    const { openAddSheet, pasteIntoDraft } = useAddSheet();

    async function pasteLink(): Promise<void> {
        if (await openAddSheet()) await pasteIntoDraft();
    }

    return (
        <EmptyState
            illustration={<CardFan />}
            title={t('empty.library.title')}
            message={
                <Text color="muted" aria-label={t('empty.library.spokenMessage')}>
                    <Trans
                        t={t}
                        i18nKey="empty.library.message"
                        components={{ shareIcon: <ShareSymbol /> }}
                    />
                </Text>
            }
            action={{ label: t('empty.library.pasteLink'), icon: Clipboard, onPress: pasteLink }}
        >
            <Button
                variant="link"
                label={t('empty.library.importLibrary')}
                className="mt-1"
                labelClassName="font-medium text-body"
                onPress={() => navigation.navigate('Import')}
            />
        </EmptyState>
    );
}
