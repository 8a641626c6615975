import identity from 'lodash/identity';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { ItemCard } from '@/stores/db/item-types';
import { getCardTitle } from './card-text';
import { MediaCover } from './media-cover';

/** Turns a text of a card into its rendered form. Search marks the matching words with it. */
export type RenderCardText = (text: string) => ReactNode;

interface CoverProps {
    card: ItemCard;
    renderText: RenderCardText;
}

/** Whether the cover holds the title. A post whose page has not been read looks like any link. */
export function hasPostCover({ kind, title, url }: ItemCard): boolean {
    return kind === 'post' && title !== url;
}

function TextCover({ card, renderText }: CoverProps): ReactElement {
    return (
        <View className="min-h-[72px] bg-text-card-background px-3.5 py-3">
            <Text variant="serif" numberOfLines={8}>
                {renderText(card.excerpt?.trim() ?? '')}
            </Text>
        </View>
    );
}

function PostCover({ card, renderText }: CoverProps): ReactElement {
    return (
        <>
            <View className="min-h-[72px] gap-1.5 p-3">
                {card.community ? (
                    <Text
                        variant="caption"
                        color="accent"
                        numberOfLines={1}
                        className="font-semibold"
                    >
                        {renderText(card.community)}
                    </Text>
                ) : null}
                <Text variant="cardTitle" numberOfLines={card.cover ? 3 : 6}>
                    {renderText(getCardTitle(card))}
                </Text>
            </View>
            {card.cover && <MediaCover card={card} />}
        </>
    );
}

function CoverContent(props: CoverProps): ReactElement {
    if (props.card.kind === 'text') return <TextCover {...props} />;
    if (hasPostCover(props.card)) return <PostCover {...props} />;
    return <MediaCover card={props.card} />;
}

interface ItemCoverProps {
    card: ItemCard;
    renderText?: RenderCardText;
}

/** The rounded upper part of a card. It is as wide as its parent and sets its own height. */
export function ItemCover({ card, renderText = identity }: ItemCoverProps): ReactElement {
    return (
        <View className="overflow-hidden rounded-card bg-fill">
            <CoverContent card={card} renderText={renderText} />
            {/* Gives an image an edge where it has the color of the screen. */}
            <View
                className="absolute inset-0 rounded-card border-foreground/10"
                style={{ borderWidth: StyleSheet.hairlineWidth }}
            />
        </View>
    );
}
