import { z } from 'zod';
import type { CloudFile } from '@/services/sync-store';
import { assertCloudFileName } from '@/utils/cloud-file-name';
import type { DriveConnection } from './drive-connection';
import {
    downloadChunks,
    MissingDriveFileError,
    type UploadSource,
    uploadFile,
} from './drive-transfer';

const APP_DATA_SPACE = 'appDataFolder';

const fileSchema = z.object({ id: z.string(), name: z.string(), size: z.coerce.number() });
const filePageSchema = z.object({
    files: z.array(fileSchema),
    nextPageToken: z.string().optional(),
});

type DriveFile = z.infer<typeof fileSchema>;

/**
 * Uniquely named files in the app data folder. Drive allows several files of one name, which two
 * devices or a retry can create: they are listed once, read from the newest and deleted together.
 */
export interface DriveCollection {
    listFiles(): Promise<CloudFile[]>;
    writeFile(name: string, source: UploadSource): Promise<void>;
    /** Returns `false` when the file is missing, or is deleted while it downloads. */
    readFile(
        name: string,
        consumeChunks: (chunks: AsyncIterable<Uint8Array>) => Promise<void>
    ): Promise<boolean>;
    deleteFile(name: string): Promise<void>;
}

/** A collection is a file property, since two devices could each create a directory for it. */
export function createDriveCollection(
    connection: DriveConnection,
    collection: 'changes' | 'media'
): DriveCollection {
    const collectionQuery = `appProperties has { key='collection' and value='${collection}' }`;
    /** The newest file of each name in the last listing. It saves one request per download. */
    let listedFiles = new Map<string, DriveFile>();

    /** Returns the matching files, oldest first. */
    async function searchFiles(query: string): Promise<DriveFile[]> {
        const files: DriveFile[] = [];
        let pageToken: string | undefined;
        do {
            const url = connection.createUrl('/drive/v3/files', {
                spaces: APP_DATA_SPACE,
                q: query,
                orderBy: 'createdTime',
                fields: 'nextPageToken,files(id,name,size)',
                pageSize: '1000',
                ...(pageToken ? { pageToken } : {}),
            });
            const page = await connection.getJson(url, filePageSchema);
            files.push(...page.files);
            pageToken = page.nextPageToken;
        } while (pageToken);
        return files;
    }

    function findFilesByName(name: string): Promise<DriveFile[]> {
        assertCloudFileName(name);
        return searchFiles(`${collectionQuery} and name = '${name}'`);
    }

    async function deleteFiles(files: DriveFile[]): Promise<void> {
        for (const { id, name } of files) {
            listedFiles.delete(name);
            const url = connection.createUrl(`/drive/v3/files/${id}`);
            await connection.sendRequest({ method: 'DELETE', url, expectedStatuses: [204, 404] });
        }
    }

    return {
        async listFiles() {
            const files = await searchFiles(collectionQuery);
            listedFiles = new Map(files.map((file) => [file.name, file]));
            return [...listedFiles.keys()].map((name) => ({ name, isUploaded: true }));
        },
        async writeFile(name, source) {
            // Only copies that predate this upload are deleted, so concurrent writers leave one.
            const replacedFiles = await findFilesByName(name);
            const metadata = { name, parents: [APP_DATA_SPACE], appProperties: { collection } };
            await uploadFile(connection, metadata, source);
            await deleteFiles(replacedFiles);
        },
        async readFile(name, consumeChunks) {
            const file = listedFiles.get(name) ?? (await findFilesByName(name)).at(-1);
            if (!file) return false;
            try {
                await consumeChunks(downloadChunks(connection, file));
                return true;
            } catch (error) {
                if (error instanceof MissingDriveFileError) return false;
                throw error;
            }
        },
        deleteFile: async (name) => deleteFiles(await findFilesByName(name)),
    };
}
