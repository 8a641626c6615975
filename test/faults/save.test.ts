import {
    createPhoto,
    DAMAGED_PHOTO,
    deliverShare,
    listItems,
} from '@/lib/capture/__tests__/capture-fixtures';
import { getStoredProblems } from '@/lib/capture/capture-problems';
import { importInbox } from '@/lib/capture/import-inbox';
import { saveShare } from '@/lib/capture/save-share';
import { startJobRunner } from '@/lib/jobs/job-runner';
import {
    COVER_TAG,
    COVER_URL,
    createHtml,
    createImageResponse,
    PAGE_URL,
} from '@/lib/page-loading/__tests__/page-fixtures';
import { createPageJobHandler } from '@/lib/page-loading/page-job';
import { getItem } from '@/stores/db/item-queries';
import { insertTestItem } from '@/test/insert-test-item';
import { testEachFault } from './test-each-fault';
import type { Library } from './with-library';

function importWaitingShares(library: Library) {
    return importInbox(library, new AbortController().signal);
}

async function runPageJobs(library: Library) {
    const handlers = { page: createPageJobHandler(library) };
    const runner = startJobRunner(library.services, library.store, handlers);
    await runner.runDueJobs();
    await runner.stop();
}

testEachFault('shared photos are saved once', {
    arrange: async ({ services }) =>
        deliverShare(services, { files: [await createPhoto(), DAMAGED_PHOTO] }),
    run: importWaitingShares,
    async verify(library) {
        await importWaitingShares(library);

        expect(await listItems(library.store)).toMatchObject([{ attachmentCount: 1 }]);
        expect(await library.services.shareInbox.files.listDirectory('inbox')).toEqual([]);
        expect(await getStoredProblems(library.store)).toMatchObject([
            { reason: 'someFilesFailed', count: 1 },
        ]);
    },
});

testEachFault('an unsupported share is quarantined and reported once', {
    arrange: ({ services }) => deliverShare(services, { text: ' ' }),
    run: importWaitingShares,
    async verify(library) {
        await importWaitingShares(library);

        expect(await library.services.shareInbox.files.listDirectory('quarantine')).toHaveLength(1);
        expect(await getStoredProblems(library.store)).toMatchObject([{ reason: 'unsupported' }]);
    },
});

testEachFault('text that the add sheet confirmed is saved once', {
    arrange: async () => 'Proof the dough overnight',
    run: (library, text) => saveShare(library, { text }),
    async verify(library, text, result) {
        await importWaitingShares(library);

        const excerpts = (await listItems(library.store)).map((item) => item.excerpt);
        expect(result?.status === 'saved' ? [[text]] : [[text], []]).toContainEqual(excerpts);
    },
});

testEachFault('a link gets its title and cover', {
    async arrange({ services: { pageFetcher }, store }) {
        pageFetcher.setResponse(PAGE_URL, { body: createHtml({ head: COVER_TAG }) });
        pageFetcher.setResponse(COVER_URL, await createImageResponse(96, 48));
        return insertTestItem(store, {
            url: PAGE_URL,
            titleSource: 'placeholder',
            fetchedAt: null,
        });
    },
    run: runPageJobs,
    async verify(library, itemId) {
        await runPageJobs(library);

        expect(await getItem(library.store, itemId)).toMatchObject({
            title: 'Ridge walks',
            pageStatus: 'done',
            cover: { width: 96 },
        });
    },
});
