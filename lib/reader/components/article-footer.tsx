import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useArchiveAction } from '@/lib/reader/hooks/use-archive-action';
import type { TextLoadStatus } from '@/lib/reader/hooks/use-full-text';
import type { ReaderTypography } from '@/lib/reader/reader-appearance';
import type { Item } from '@/stores/db/item-types';
import { ReaderColumn } from './reader-column';

interface ArticleFooterProps {
    item: Item;
    status: TextLoadStatus;
    typography: ReaderTypography;
}

export function ArticleFooter({ item, status, typography }: ArticleFooterProps): ReactElement {
    const { t } = useTranslation('reader');
    const paddingBottom = useSafeAreaInsets().bottom + 24;
    const archiveAction = useArchiveAction(item);
    const openUrl = useOpenUrl();

    return (
        <ReaderColumn typography={typography} style={{ paddingTop: 40, paddingBottom }}>
            <View testID="article-footer" className="items-center border-border border-t pt-7">
                <View className="flex-row items-center gap-2">
                    {status === 'loading' && <Spinner />}
                    <Text color="muted" className="shrink text-center">
                        {t(`end.${status}`)}
                    </Text>
                </View>
                <View className="mt-5 w-full max-w-[342px] gap-1">
                    <Button
                        {...archiveAction}
                        variant={item.isArchived ? 'secondary' : 'primary'}
                    />
                    <Button
                        variant="plain"
                        label={t('actions.openOriginal')}
                        onPress={() => openUrl(item.url)}
                    />
                </View>
            </View>
        </ReaderColumn>
    );
}
