import type { IncomingHttpHeaders } from 'node:http';

export interface ApiRequest {
    method: string;
    url: URL;
    headers: IncomingHttpHeaders;
    body: Buffer;
}

export interface ApiResponse {
    status: number;
    headers?: Record<string, string>;
    body?: string | Buffer;
}

interface FileMetadata {
    name: string;
    parents: string[];
    appProperties: Record<string, string>;
}

export interface StoredFile extends FileMetadata {
    id: string;
    content: Buffer;
}

/** The calls of Drive API v3 that the app makes, written from Google's documentation. */
export interface DriveApi {
    /** Oldest first. */
    files: StoredFile[];
    accountId: string;
    validToken: string;
    /** Drive may return fewer files than `pageSize` asks for. */
    maxPageSize: number;
    quotaByteCount: number;
    handleRequest(request: ApiRequest): ApiResponse;
}

const CHUNK_GRANULARITY = 256 * 1024;
const QUERY_PATTERN =
    /^appProperties has { key='(\w+)' and value='(\w+)' }(?: and name = '(.+)')?$/;

export function createErrorResponse(status: number, reason: string): ApiResponse {
    return { status, body: JSON.stringify({ error: { code: status, errors: [{ reason }] } }) };
}

function createJsonResponse(body: object): ApiResponse {
    return { status: 200, body: JSON.stringify(body) };
}

export function createDriveApi(): DriveApi {
    const sessions: (FileMetadata & { byteCount: number; content: Buffer; fileId?: string })[] = [];

    function listFiles({ searchParams }: URL): ApiResponse {
        const [, key, value, name] = searchParams.get('q')?.match(QUERY_PATTERN) ?? [];
        if (!key) return createErrorResponse(400, 'invalid');
        const matches = api.files.filter(
            (file) =>
                file.parents.includes(searchParams.get('spaces') ?? 'drive') &&
                file.appProperties[key] === value &&
                (name === undefined || file.name === name)
        );
        const start = Number(searchParams.get('pageToken') ?? 0);
        const end = start + Math.min(api.maxPageSize, Number(searchParams.get('pageSize') ?? 100));
        return createJsonResponse({
            files: matches
                .slice(start, end)
                .map((file) => ({ id: file.id, name: file.name, size: `${file.content.length}` })),
            nextPageToken: end < matches.length ? `${end}` : undefined,
        });
    }

    function startSession({ url, headers, body }: ApiRequest): ApiResponse {
        const metadata: FileMetadata = JSON.parse(body.toString());
        const byteCount = Number(headers['x-upload-content-length']);
        if (!metadata.parents.includes('appDataFolder')) {
            return createErrorResponse(403, 'insufficientPermissions');
        }
        if (byteCount > api.quotaByteCount) return createErrorResponse(403, 'storageQuotaExceeded');
        const sessionIndex =
            sessions.push({ ...metadata, byteCount, content: Buffer.alloc(0) }) - 1;
        return { status: 200, headers: { Location: `${url.href}&upload_id=${sessionIndex}` } };
    }

    function receiveChunk({ url, headers, body }: ApiRequest): ApiResponse {
        const sessionId = url.searchParams.get('upload_id');
        const session = sessions[Number(sessionId)];
        if (!session) return createErrorResponse(404, 'notFound');

        if (headers['content-range'] !== `bytes */${session.byteCount}`) {
            const [, start, end] = headers['content-range']?.match(/^bytes (\d+)-(\d+)\//) ?? [];
            const isLastChunk = Number(end) + 1 === session.byteCount;
            const isAligned = (Number(end) + 1 - Number(start)) % CHUNK_GRANULARITY === 0;
            if (Number(start) !== session.content.length || !(isLastChunk || isAligned)) {
                return createErrorResponse(400, 'badRequest');
            }
            session.content = Buffer.concat([session.content, body]);
        }
        const { name, parents, appProperties, content } = session;
        if (content.length < session.byteCount) {
            const range = `bytes=0-${content.length - 1}`;
            return { status: 308, headers: content.length > 0 ? { Range: range } : {} };
        }
        if (!session.fileId) {
            session.fileId = `file-${sessionId}`;
            api.files.push({ id: session.fileId, name, parents, appProperties, content });
        }
        return createJsonResponse({ id: session.fileId });
    }

    function handleFileRequest({ method, url, headers }: ApiRequest): ApiResponse {
        const file = api.files.find(({ id }) => url.pathname === `/drive/v3/files/${id}`);
        if (!file) return createErrorResponse(404, 'notFound');
        if (method === 'DELETE') {
            api.files.splice(api.files.indexOf(file), 1);
            return { status: 204 };
        }
        if (url.searchParams.get('alt') !== 'media') return createJsonResponse({ id: file.id });
        const [, start, end] = headers.range?.match(/^bytes=(\d+)-(\d+)$/) ?? [];
        if (!start) return { status: 200, body: file.content };
        if (Number(start) >= file.content.length) return { status: 416 };
        return { status: 206, body: file.content.subarray(Number(start), Number(end) + 1) };
    }

    const api: DriveApi = {
        files: [],
        accountId: 'first-account',
        validToken: 'first-token',
        maxPageSize: 1000,
        quotaByteCount: Number.POSITIVE_INFINITY,
        handleRequest(request) {
            if (request.headers.authorization !== `Bearer ${api.validToken}`) {
                return createErrorResponse(401, 'authError');
            }
            switch (`${request.method} ${request.url.pathname}`) {
                case 'GET /drive/v3/about':
                    return createJsonResponse({ user: { permissionId: api.accountId } });
                case 'GET /drive/v3/files':
                    return listFiles(request.url);
                case 'POST /upload/drive/v3/files':
                    return startSession(request);
                case 'PUT /upload/drive/v3/files':
                    return receiveChunk(request);
                default:
                    return handleFileRequest(request);
            }
        },
    };
    return api;
}
