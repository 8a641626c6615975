import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/ui/action-sheet';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Item } from '@/stores/db/item-types';
import { isReadableKind } from '@/utils/item-kinds';

/** Returns `null` unless `item` is a web page or a post. */
export function useReadAction({ id, kind }: Item): Action | null {
    const { t } = useTranslation('reader');
    const navigation = useAppNavigation();
    if (!isReadableKind(kind)) return null;
    return {
        label: t('actions.read'),
        icon: BookOpen,
        onPress: () => navigation.navigate('Reader', { itemId: id }),
    };
}
