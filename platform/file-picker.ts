import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import {
    launchImageLibraryAsync,
    UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { FilePicker } from '@/services/file-picker';
import { LIMITS } from '@/utils/limits';

export const filePicker: FilePicker = {
    async pickMedia() {
        const { assets } = await launchImageLibraryAsync({
            mediaTypes: ['images', 'videos'],
            allowsMultipleSelection: true,
            orderedSelection: true,
            selectionLimit: LIMITS.shareFileCount,
            // These two hand over the original file without transcoding.
            quality: 1,
            preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
        });
        return (assets ?? []).map((asset) => ({
            uri: asset.uri,
            name: asset.fileName ?? Paths.basename(asset.uri),
            mimeType: asset.mimeType ?? null,
            byteCount: asset.fileSize ?? null,
        }));
    },
    async pickDocument() {
        const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
        const asset = assets?.[0];
        if (!asset) return null;
        return {
            uri: asset.uri,
            name: asset.name,
            mimeType: asset.mimeType ?? null,
            byteCount: asset.size ?? null,
        };
    },
};
