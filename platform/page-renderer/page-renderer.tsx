import { type ReactNode, useEffect, useId, useSyncExternalStore } from 'react';
import type { PageRenderer, RenderedPage } from '@/services/page-renderer';
import { createEmitter } from '@/utils/emitter';
import { parseWebUrl } from '@/utils/web-url';
import { HiddenWebView } from './hidden-web-view';

interface RenderRequest {
    id: number;
    url: string;
    onRendered(page: RenderedPage): void;
    onFailure(reason: string): void;
}

interface RendererState {
    requests: RenderRequest[];
    /** One per open window, oldest first. */
    hostIds: string[];
}

/** The newest window holds all web views. When it closes, they load again in the one before. */
export function createPageRenderer(): PageRenderer {
    const changes = createEmitter();
    let state: RendererState = { requests: [], hostIds: [] };
    let nextRequestId = 0;

    function updateState(change: Partial<RendererState>): void {
        state = { ...state, ...change };
        changes.emit();
    }

    function Host(): ReactNode {
        const hostId = useId();
        const { requests, hostIds } = useSyncExternalStore(changes.subscribe, () => state);
        useEffect(() => {
            updateState({ hostIds: [...state.hostIds, hostId] });
            return () => updateState({ hostIds: state.hostIds.filter((id) => id !== hostId) });
        }, [hostId]);

        if (hostIds.at(-1) !== hostId) return null;
        return requests.map(({ id, ...props }) => <HiddenWebView key={id} {...props} />);
    }

    async function renderPage(url: string, signal: AbortSignal): Promise<RenderedPage> {
        if (!parseWebUrl(url)) throw new Error(`url must be http or https, got ${url}`);
        const id = nextRequestId++;
        try {
            return await new Promise((resolve, reject) => {
                const onFailure = (reason: string): void =>
                    reject(new Error(`Rendering ${url} failed: ${reason}`));
                if (signal.aborted) return onFailure('signal was aborted');
                signal.addEventListener('abort', () => onFailure('signal was aborted'));
                const request = { id, url, onRendered: resolve, onFailure };
                updateState({ requests: [...state.requests, request] });
            });
        } finally {
            updateState({ requests: state.requests.filter((request) => request.id !== id) });
        }
    }

    return { Host, renderPage };
}
