import { startPreviewServer } from './server/preview-server';

const DEFAULT_PORT = 8081;

async function startPreview(): Promise<void> {
    const port = Number(process.env.PORT ?? DEFAULT_PORT);
    const { url } = await startPreviewServer({ port, isOutputShown: true });
    console.log(`\nBowerbird is running at ${url}\n`);
}

startPreview().catch((error: NodeJS.ErrnoException) => {
    const hint = error.code === 'EADDRINUSE' ? ' Set PORT to a free port.' : '';
    console.error(`The preview did not start: ${error.message}.${hint}`);
    process.exit(1);
});
