import type { FilePicker, PickedFile } from '@/services/file-picker';

export function toPickedFile(file: File): PickedFile {
    return {
        uri: URL.createObjectURL(file),
        name: file.name,
        mimeType: file.type || null,
        byteCount: file.size,
    };
}

function pickFiles(options: { accept: string; multiple: boolean }): Promise<PickedFile[]> {
    return new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
        input.onchange = () => resolve([...(input.files ?? [])].map(toPickedFile));
        input.oncancel = () => resolve([]);
        input.click();
    });
}

export const browserFilePicker: FilePicker = {
    pickMedia: () => pickFiles({ accept: 'image/*,video/*', multiple: true }),
    pickDocument: async () => (await pickFiles({ accept: '', multiple: false }))[0] ?? null,
};
