import type { FileReader } from '@/services/file-store';
import { SyncStoreError } from '@/utils/sync-store-error';
import type { DriveConnection } from './drive-connection';
import { type DriveResponse, TransientDriveError } from './drive-errors';

/** Drive requires a multiple of 256 KiB. */
export const CHUNK_BYTE_COUNT = 2 * 1024 * 1024;
const RESUME_INCOMPLETE_STATUS = 308;

export type UploadSource = Pick<FileReader, 'byteCount' | 'readBytes'>;

/** The offset of the first byte that Drive lacks, or `complete` once the file exists. */
type UploadProgress = number | 'complete';

export class MissingDriveFileError extends Error {}

/**
 * Creates a file through a resumable upload. The file appears only when it is whole. See
 * https://developers.google.com/workspace/drive/api/guides/manage-uploads#resumable.
 */
export async function uploadFile(
    connection: DriveConnection,
    metadata: object,
    source: UploadSource
): Promise<void> {
    const sessionUrl = await startUploadSession(connection, metadata, source.byteCount);

    async function sendRange(
        range: string,
        body?: Uint8Array<ArrayBuffer>
    ): Promise<UploadProgress> {
        const response = await connection.sendRequestOnce({
            method: 'PUT',
            url: sessionUrl,
            headers: { 'Content-Range': `bytes ${range}/${source.byteCount}` },
            body,
            expectedStatuses: [200, 201, RESUME_INCOMPLETE_STATUS],
        });
        return getUploadProgress(response);
    }

    async function sendChunk(offset: number): Promise<UploadProgress> {
        const chunk = new Uint8Array(await source.readBytes(offset, CHUNK_BYTE_COUNT));
        const range = chunk.length === 0 ? '*' : `${offset}-${offset + chunk.length - 1}`;
        const nextProgress = await sendRange(range, chunk);
        if (nextProgress !== 'complete' && nextProgress <= offset) {
            throw new TransientDriveError(`Google Drive stored no byte from offset ${offset}`);
        }
        return nextProgress;
    }

    let progress: UploadProgress = 0;
    while (progress !== 'complete') {
        const offset: number = progress;
        progress = await connection.retryWithBackoff(async (isRetry) => {
            // After an interruption only Drive knows how many bytes arrived.
            const currentProgress = isRetry ? await sendRange('*') : offset;
            return currentProgress === 'complete' ? currentProgress : sendChunk(currentProgress);
        });
    }
}

async function startUploadSession(
    connection: DriveConnection,
    metadata: object,
    byteCount: number
): Promise<string> {
    const response = await connection.sendRequest({
        method: 'POST',
        url: connection.createUrl('/upload/drive/v3/files', { uploadType: 'resumable' }),
        headers: {
            'Content-Type': 'application/json; charset=UTF-8',
            'X-Upload-Content-Type': 'application/octet-stream',
            'X-Upload-Content-Length': String(byteCount),
        },
        body: JSON.stringify(metadata),
        expectedStatuses: [200],
    });
    const sessionUrl = response.headers.get('Location');
    if (sessionUrl === null) {
        throw new SyncStoreError('unreachable', 'The upload session has no Location header');
    }
    return sessionUrl;
}

function getUploadProgress({ status, headers }: DriveResponse): UploadProgress {
    if (status !== RESUME_INCOMPLETE_STATUS) return 'complete';
    const lastByteIndex = headers.get('Range')?.match(/^bytes=0-(\d+)$/)?.[1];
    return lastByteIndex === undefined ? 0 : Number(lastByteIndex) + 1;
}

/** Yields a file's content, one request a chunk. Throws `MissingDriveFileError` if it is gone. */
export async function* downloadChunks(
    connection: DriveConnection,
    file: { id: string; size: number }
): AsyncGenerator<Uint8Array> {
    for (let offset = 0; offset < file.size; offset += CHUNK_BYTE_COUNT) {
        const length = Math.min(CHUNK_BYTE_COUNT, file.size - offset);
        const { status, bytes } = await connection.sendRequest({
            method: 'GET',
            url: connection.createUrl(`/drive/v3/files/${file.id}`, { alt: 'media' }),
            headers: { Range: `bytes=${offset}-${offset + length - 1}` },
            expectedStatuses: [200, 206, 404],
        });
        if (status === 404) throw new MissingDriveFileError(`Drive file ${file.id} is missing`);
        if (bytes.length !== length) {
            const message = `Expected ${length} bytes at offset ${offset}, received ${bytes.length}`;
            throw new SyncStoreError('unreachable', message);
        }
        yield bytes;
    }
}
