import { useIsFocused } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LocalImage } from '@/components/local-image';
import { TintedIcon } from '@/components/tinted-icon';
import { useStoreQuery } from '@/hooks/use-store-query';
import type { Label } from '@/lib/topics/labels';
import { getTagCoverPaths } from '@/stores/db/tag-summaries';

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

/** The newest cover, beside up to two more. A label without covers has a tinted icon. */
export function LabelMosaic({ label, size }: { label: Label; size: MosaicSize }): ReactElement {
    const coverPaths = useCoverPaths(label);
    const [firstPath, ...otherPaths] = coverPaths ?? [];
    return (
        <View aria-hidden className="flex-row gap-0.5 overflow-hidden" style={SIZES[size]}>
            {coverPaths?.length === 0 ? (
                <TintedIcon
                    icon={LABEL_ICONS[label.type]}
                    size={SIZES[size].height * 0.4}
                    tintKey={label.nameKey}
                />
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
