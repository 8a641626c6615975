import { useServices } from './use-services';
import { useStoreQuery } from './use-store-query';

/** Whether the `FileStore` has a file at `path`; `undefined` until that is known. */
export function useIsFileDownloaded(path: string): boolean | undefined {
    const { fileStore } = useServices();
    return useStoreQuery({
        key: ['isFileDownloaded', path],
        read: async () => (await fileStore.getByteCount(path)) !== null,
        scopes: ['files'],
    }).data;
}
