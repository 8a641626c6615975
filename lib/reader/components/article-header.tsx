import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCardTitle } from '@/components/item-card/card-text';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useOpenUrl } from '@/hooks/use-open-url';
import type { ReaderTypography } from '@/lib/reader/reader-appearance';
import type { Item } from '@/stores/db/item-types';
import { getReadingMinutes } from '@/utils/reading-time';
import { getUrlHost } from '@/utils/url-host';
import { ReaderColumn } from './reader-column';

const TITLE_SIZE_RATIO = 1.4;
const MAX_TITLE_SIZE = 36;

interface ArticleHeaderProps {
    item: Item;
    typography: ReaderTypography;
}

export function ArticleHeader({ item, typography }: ArticleHeaderProps): ReactElement {
    const { t } = useTranslation(['reader', 'item-detail']);
    const openUrl = useOpenUrl();
    const fontSize = Math.min(Math.round(typography.textSize * TITLE_SIZE_RATIO), MAX_TITLE_SIZE);
    const sources = uniq(compact([item.community, item.siteName || getUrlHost(item.url)]));
    const readingMinutes = getReadingMinutes(item.wordCount);
    const metadataTexts = compact([
        readingMinutes > 0 && t('item-detail:facts.readingTime', { count: readingMinutes }),
        item.wordCount > 0 && t('availableOffline'),
    ]);

    return (
        <ReaderColumn typography={typography} style={{ paddingTop: 22, paddingBottom: 20 }}>
            <Pressable
                role="link"
                feedback="dim"
                accessibilityHint={t('actions.openOriginal')}
                hitSlop={13}
                className="self-start"
                onPress={() => openUrl(item.url)}
            >
                <Text variant="cardTitle" color="accent">
                    {sources.join(' · ')}
                </Text>
            </Pressable>
            <Text
                selectable
                role="heading"
                variant="largeTitle"
                className="mt-2"
                style={{ fontSize, lineHeight: Math.round(fontSize * 1.21) }}
            >
                {getCardTitle(item)}
            </Text>
            {metadataTexts.length > 0 && (
                <Text variant="footnote" color="muted" className="mt-2">
                    {metadataTexts.join(' · ')}
                </Text>
            )}
        </ReaderColumn>
    );
}
