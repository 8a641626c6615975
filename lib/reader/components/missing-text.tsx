import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Shimmer } from '@/components/ui/shimmer';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { TextLoad } from '@/lib/reader/hooks/use-full-text';
import type { ReaderTypography } from '@/lib/reader/reader-appearance';
import type { Item } from '@/stores/db/item-types';
import { ArticleHeader } from './article-header';
import { ReaderColumn } from './reader-column';

const STATUS_ICONS = {
    complete: FileText,
    offline: CloudOff,
    unreachable: CircleAlert,
    gone: Unlink,
};

/** The line widths of the placeholder paragraphs, in percent. Each is unique, and so a key. */
const PLACEHOLDER_PARAGRAPHS = [
    [100, 96, 99, 93, 58],
    [98, 100, 94, 72],
    [97, 99, 40],
];

function TextPlaceholder({ typography }: { typography: ReaderTypography }): ReactElement {
    const { t } = useTranslation('reader');
    return (
        <ReaderColumn typography={typography}>
            <View accessible role="progressbar" aria-label={t('loading')} className="gap-9 pt-2">
                {PLACEHOLDER_PARAGRAPHS.map((lineWidths) => (
                    <View key={lineWidths.join()} className="gap-4">
                        {lineWidths.map((width) => (
                            <View
                                key={width}
                                className="h-3.5 overflow-hidden rounded-full bg-fill"
                                style={{ width: `${width}%` }}
                            >
                                <Shimmer />
                            </View>
                        ))}
                    </View>
                ))}
            </View>
        </ReaderColumn>
    );
}

interface MissingTextProps extends TextLoad {
    item: Item;
    typography: ReaderTypography;
}

/** The reader without text: a placeholder while it loads, or else the reason and the next step. */
export function MissingText({
    item,
    typography,
    status,
    retryLoad,
}: MissingTextProps): ReactElement {
    const { t } = useTranslation(['reader', 'common']);
    const openUrl = useOpenUrl();
    const paddingBottom = useSafeAreaInsets().bottom + 48;

    return (
        <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
            <ArticleHeader item={item} typography={typography} />
            {status === 'loading' ? (
                <TextPlaceholder typography={typography} />
            ) : (
                <View className="grow items-center justify-center">
                    <EmptyState
                        icon={STATUS_ICONS[status]}
                        title={t(`noText.${status}.title`)}
                        message={t(`noText.${status}.message`)}
                        className="grow-0 pt-2 pb-6"
                    />
                    <View className="min-w-[200px] gap-1">
                        {status === 'unreachable' && (
                            <Button
                                variant="secondary"
                                label={t('common:actions.tryAgain')}
                                onPress={retryLoad}
                            />
                        )}
                        {status !== 'offline' && (
                            <Button
                                variant={status === 'unreachable' ? 'plain' : 'secondary'}
                                label={t('actions.openOriginal')}
                                onPress={() => openUrl(item.url)}
                            />
                        )}
                    </View>
                </View>
            )}
        </ScrollView>
    );
}
