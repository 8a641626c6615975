import type { ComponentType } from 'react';

export interface RenderedPage {
    /** The document after its scripts have run. */
    html: string;
    /** The URL after redirects. */
    finalUrl: string;
}

/** Loads a page in a hidden, private web view, which runs the page's own scripts. */
export interface PageRenderer {
    /** Rejects when the page fails to load, has an HTTP error status or `signal` aborts. */
    renderPage(url: string, signal: AbortSignal): Promise<RenderedPage>;
    /** Holds the web views and shows nothing. Every window mounts one. */
    Host: ComponentType;
}
