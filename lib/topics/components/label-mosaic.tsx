import { useIsFocused } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { LocalImage } from '@/components/local-image';
import { useStoreQuery } from '@/hooks/use-store-query';
import type { Label } from '@/lib/topics/labels';
import { getTagCoverPaths } from '@/stores/db/tag-summaries';
import { getHostTint } from '@/theme/host-tints';

export const LABEL_ICONS = { topic: Folder, tag: Tag };

const SIZES = {
    large: { width: 104, height: 72, borderRadius: 14 },
    small: { width: 64, height: 44, borderRadius: 10 },
};

export type MosaicSize = keyof typeof SIZES;

function useCoverPaths({ id, coverPaths }: Label): readonly string[] | undefined {
    const { data } = useStoreQuery({
        key: ['tagCoverPaths', id],
        read: (reader) => getTagCoverPaths(reader, id),
        scopes: ['tags', 'membership', 'pages'],
        isEnabled: useIsFocused() && coverPaths === undefined,
    });
    return coverPaths ?? data;
}

function CoverTile({ path, flex }: { path: string | undefined; flex: number }): ReactElement {
    return (
        <View className="bg-fill" style={{ flex }}>
            {path && <LocalImage path={path} fallback="icon" style={StyleSheet.absoluteFill} />}
        </View>
    );
}

function IconTile({ label, iconSize }: { label: Label; iconSize: number }): ReactElement {
    const tint = getHostTint(label.nameKey, useColorScheme() === 'dark' ? 'dark' : 'light');
    const LabelIcon = LABEL_ICONS[label.type];
    return (
        <View
            className="flex-1 items-center justify-center"
            style={{ backgroundColor: tint?.background }}
        >
            <LabelIcon size={iconSize} color={tint?.foreground} strokeWidth={1.75} />
        </View>
    );
}

/** The newest cover, beside up to two more. A label without covers has a tinted icon. */
export function LabelMosaic({ label, size }: { label: Label; size: MosaicSize }): ReactElement {
    const coverPaths = useCoverPaths(label);
    const [firstPath, ...otherPaths] = coverPaths ?? [];
    return (
        <View aria-hidden className="flex-row gap-0.5 overflow-hidden" style={SIZES[size]}>
            {coverPaths?.length === 0 ? (
                <IconTile label={label} iconSize={SIZES[size].height * 0.4} />
            ) : (
                <CoverTile path={firstPath} flex={otherPaths.length > 1 ? 2 : 1} />
            )}
            {otherPaths.length > 0 && (
                <View className="flex-1 gap-0.5">
                    {otherPaths.map((path) => (
                        <CoverTile key={path} path={path} flex={1} />
                    ))}
                </View>
            )}
        </View>
    );
}
