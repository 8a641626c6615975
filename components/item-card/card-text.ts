import type { TFunction } from 'i18next';
import type { ItemCard } from '@/stores/db/item-types';
import { getUrlHost } from '@/utils/url-host';

const URL_PREFIX = /^https?:\/\/(www\.)?/i;

/** Returns the title that a card shows, or an empty string for a photo or text without one. */
export function getCardTitle({ kind, title, titleSource, url }: ItemCard): string {
    if (kind === 'text' && titleSource === 'placeholder') return '';
    return title === url ? title.replace(URL_PREFIX, '').replace(/\/$/, '') : title;
}

/** Returns where an item comes from: its developer, site or host, or else the name of its kind. */
export function getSourceName(card: ItemCard, t: TFunction<'library'>): string {
    const { kind, attachmentCount } = card;
    if (attachmentCount > 1 && (kind === 'photo' || kind === 'screenshot' || kind === 'video')) {
        return t(`card.attachmentCounts.${kind}`, { count: attachmentCount });
    }
    return card.developer || card.siteName || getUrlHost(card.url) || t(`kinds.${kind}`);
}

/** Whether nothing but the URL is known yet. An imported link has a title while it waits. */
export function isAwaitingDetails({ pageStatus, titleSource }: ItemCard): boolean {
    return pageStatus === 'pending' && titleSource === 'placeholder';
}

/** Returns the line under a card's title: the state of its page, or else its source. */
export function getStatusText(card: ItemCard, isOffline: boolean, t: TFunction<'library'>): string {
    if (isAwaitingDetails(card)) return t(isOffline ? 'card.offline' : 'card.loading');
    if (card.titleSource === 'placeholder') {
        if (card.pageStatus === 'unreachable') return t('card.unreachable');
        if (card.pageStatus === 'gone') return t('card.gone');
    }
    return getSourceName(card, t);
}
