import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const DEV_DIRECTORY = path.resolve(__dirname, '..');
const POLL_INTERVAL_MS = 200;
/** Headless mode turns off Expo's mDNS announcement and the download of its desktop debugger. */
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export interface PreviewServer {
    url: string;
    stop(): void;
}

/** Returns `port` when it is free, or any free port for 0. Rejects when `port` is in use. */
async function getFreePort(port: number): Promise<number> {
    const server = createServer().listen(port, 'localhost');
    await once(server, 'listening');
    const address = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return address.port;
}

async function waitForPage(url: string, expoProcess: ChildProcess): Promise<string> {
    while (expoProcess.exitCode === null && expoProcess.signalCode === null) {
        const response = await fetch(url).catch(() => null);
        if (response?.ok) return response.text();
        await delay(POLL_INTERVAL_MS);
    }
    throw new Error(`expo start exited with code ${expoProcess.exitCode} before it served ${url}.`);
}

/** Requests the page's bundle, so that the first page load does not wait for Metro. */
async function buildBundle(url: string, pageHtml: string): Promise<void> {
    const bundlePath = /src="([^"]+\.bundle[^"]*)"/.exec(pageHtml)?.[1];
    if (!bundlePath) throw new Error(`The page at ${url} names no bundle.`);
    const response = await fetch(new URL(bundlePath, url));
    const body = await response.text();
    if (!response.ok) throw new Error(`Metro could not build the preview: ${body.slice(0, 2000)}`);
}

/** Starts Metro on loopback and resolves when the preview is built. Port 0 takes a free port. */
export async function startPreviewServer(options: {
    port: number;
    isOutputShown: boolean;
}): Promise<PreviewServer> {
    const port = await getFreePort(options.port);
    const url = `http://localhost:${port}/`;
    const expoProcess = spawn(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'start', '--localhost', '--port', String(port)],
        {
            cwd: DEV_DIRECTORY,
            env: { ...process.env, ...EXPO_ENVIRONMENT },
            stdio: ['ignore', options.isOutputShown ? 'inherit' : 'ignore', 'inherit'],
        }
    );
    const stop = (): void => void expoProcess.kill();
    process.once('exit', stop);
    // A signal's default action skips the exit event, which would leave Metro running.
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

    try {
        await buildBundle(url, await waitForPage(url, expoProcess));
    } catch (error) {
        stop();
        throw error;
    }
    return { url, stop };
}
