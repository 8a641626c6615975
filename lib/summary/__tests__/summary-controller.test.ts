import range from 'lodash/range';
import { createInferenceQueue } from '@/lib/inference/inference-queue';
import { startSummaryController } from '@/lib/summary/summary-controller';
import { getSummary, setSummaryState } from '@/stores/db/summaries';
import { addCleanup } from '@/test/cleanup';
import { createTestServices, openTestStore } from '@/test/create-test-services';
import { FAKE_POINTS, type Inference } from '@/test/fakes/local-model';
import { insertTestItem } from '@/test/insert-test-item';
import { ModelError } from '@/utils/model-error';

const PAGE_URL = 'https://site.example/page';
const NEW_POINTS = ['One.', 'Two.', 'Three.'];

/** Each paragraph has 50 words and starts with its index. About 27 of them fill a chunk. */
function createText(paragraphCount: number): string {
    return range(paragraphCount)
        .map((index) => `P${index} ${'word '.repeat(49)}`)
        .join('\n');
}

function getParagraphIndexes({ text }: Inference): number[] {
    return [...text.matchAll(/P(\d+) /g)].map(([, index]) => Number(index));
}

async function startSummarizing(bodyText: string) {
    const services = createTestServices();
    services.localModel.setStatus('available');
    const store = await openTestStore(services);
    const itemId = await insertTestItem(store, { url: PAGE_URL, bodyText });
    const context = { services, store, inferenceQueue: createInferenceQueue(services.clock) };
    const controller = startSummaryController(context);
    addCleanup(controller.stop);
    return {
        ...services,
        context,
        controller,
        itemId,
        async summarize() {
            await controller.requestSummary(itemId);
            return getSummary(store, itemId);
        },
        /** Makes each inference move the clock by `durationMs`. */
        setDuration(durationMs: number) {
            services.localModel.setPoints(() => {
                services.clock.advanceTime(durationMs);
                return FAKE_POINTS;
            });
        },
    };
}

describe('the text', () => {
    test('of 200 words is summarized in one inference', async () => {
        const { summarize, localModel } = await startSummarizing(createText(4));

        expect(await summarize()).toMatchObject({
            state: 'ready',
            content: { points: FAKE_POINTS, isSampled: false },
        });
        expect(localModel.inferences).toHaveLength(1);
    });

    test.each([
        ['199 words', 'word '.repeat(199), 'no_text'],
        ['300 Chinese characters', '山'.repeat(300), 'no_text'],
        ['400 Chinese characters', '山'.repeat(400), 'ready'],
    ])('of %s ends as expected', async (_, text, state) => {
        const { summarize, pageFetcher, pageRenderer } = await startSummarizing(text);
        pageFetcher.setResponse(PAGE_URL, { body: `<title>Page</title><p>${text}</p>` });
        pageRenderer.setPage(PAGE_URL, { html: `<title>Page</title><p>${text}</p>` });

        expect((await summarize())?.state).toBe(state);
    });

    test('is loaded in the web view when the page’s scripts write it', async () => {
        const { summarize, pageFetcher, pageRenderer } = await startSummarizing('');
        pageFetcher.setResponse(PAGE_URL, {
            body: '<title>Page</title><script src="app.js"></script>',
        });
        pageRenderer.setPage(PAGE_URL, { html: `<title>Page</title><p>${createText(6)}</p>` });

        expect((await summarize())?.state).toBe('ready');
    });

    test('is not called too short when the page cannot be loaded', async () => {
        const { summarize } = await startSummarizing('');

        expect((await summarize())?.state).toBe('failed');
    });
});

describe('a long page', () => {
    test('is read whole when that fits the time limit', async () => {
        const { summarize, setDuration, localModel } = await startSummarizing(createText(300));
        setDuration(2000);

        expect((await summarize())?.content?.isSampled).toBe(false);
        expect(localModel.inferences.flatMap(getParagraphIndexes)).toEqual(range(300));
    });

    test('in Japanese is cut into chunks that fit the context', async () => {
        const text = '今日は山に登りました。'.repeat(1000);
        const { summarize, localModel } = await startSummarizing(text);
        const summarizeText = jest.spyOn(localModel, 'summarizeText');

        await summarize();

        expect(
            summarizeText.mock.calls
                .slice(0, -1)
                .map(([chunk]) => chunk)
                .join('')
        ).toBe(text);
    });

    test.each([1000, 4000, 9000, 22_000])(
        'is sampled from start to end at %i ms an inference',
        async (durationMs) => {
            const { summarize, setDuration, localModel } = await startSummarizing(createText(2000));
            setDuration(durationMs);

            expect(await summarize()).toMatchObject({
                state: 'ready',
                content: { isSampled: true },
            });
            expect(localModel.inferences.flatMap(getParagraphIndexes)).toEqual(
                expect.arrayContaining([0, 1999])
            );
        }
    );

    test('is sampled without a gap of a quarter of the page', async () => {
        const { summarize, setDuration, localModel } = await startSummarizing(createText(2000));
        setDuration(4000);

        await summarize();

        const indexes = localModel.inferences.flatMap(getParagraphIndexes);
        const gaps = indexes.slice(1).map((index, position) => index - (indexes[position] ?? 0));
        expect(Math.max(...gaps)).toBeLessThan(500);
    });

    test('reports progress that only rises', async () => {
        const { summarize, setDuration, controller, itemId } = await startSummarizing(
            createText(300)
        );
        setDuration(2000);
        const fractions: number[] = [];
        controller.subscribe(() =>
            fractions.push(controller.getState().get(itemId)?.fraction ?? 1)
        );

        await summarize();

        expect(new Set(fractions).size).toBeGreaterThan(10);
        expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    });

    test('is summarized without a chunk that the model refuses, and says so', async () => {
        const { summarize, localModel } = await startSummarizing(createText(100));
        localModel.setPoints(({ text }) => {
            if (text.includes('P50 ')) throw new ModelError('refused');
            return FAKE_POINTS;
        });

        expect(await summarize()).toMatchObject({ state: 'ready', content: { isSampled: true } });
    });
});

describe('the model', () => {
    test('gets a chunk in parts when it exceeds the context after all', async () => {
        const { summarize, localModel } = await startSummarizing(createText(20));
        localModel.setPoints(({ text }) => {
            if (text.length > 4000) throw new ModelError('inputTooLong');
            return FAKE_POINTS;
        });

        expect((await summarize())?.state).toBe('ready');
        expect(localModel.inferences.slice(1).flatMap(getParagraphIndexes)).toEqual(range(20));
    });

    test('is asked again when it is busy', async () => {
        const { summarize, localModel, clock } = await startSummarizing(createText(4));
        localModel.setPoints(() => {
            if (localModel.inferences.length > 1) return FAKE_POINTS;
            setImmediate(() => clock.advanceTime(2000));
            throw new ModelError('busy');
        });

        expect((await summarize())?.state).toBe('ready');
    });

    test.each([
        [2, undefined],
        [8, 6],
    ])('replying with %i points gives a summary of %p', async (pointCount, expectedCount) => {
        const { summarize, localModel } = await startSummarizing(createText(4));
        localModel.setPoints(range(pointCount).map(String));

        expect((await summarize())?.content?.points.length).toBe(expectedCount);
    });
});

describe('a request', () => {
    test('fails at 60 s, and its late reply is dropped', async () => {
        const { summarize, setDuration } = await startSummarizing(createText(4));
        setDuration(60_000);

        expect(await summarize()).toEqual({ state: 'failed', content: null });
    });

    test('replaces the earlier summary when it succeeds', async () => {
        const { summarize, localModel } = await startSummarizing(createText(4));
        await summarize();
        localModel.setPoints(NEW_POINTS);

        expect((await summarize())?.content?.points).toEqual(NEW_POINTS);
    });

    test('keeps the earlier summary when it fails', async () => {
        const { summarize, localModel } = await startSummarizing(createText(4));
        await summarize();
        localModel.setFailure('refused');

        expect(await summarize()).toMatchObject({
            state: 'failed',
            content: { points: FAKE_POINTS },
        });
    });

    test('that is cancelled leaves nothing and starts no further inference', async () => {
        const { summarize, localModel, controller, itemId } = await startSummarizing(
            createText(100)
        );
        localModel.setPoints(() => {
            controller.cancelSummary(itemId);
            return FAKE_POINTS;
        });

        expect(await summarize()).toBeNull();
        expect(localModel.inferences).toHaveLength(1);
    });

    test('from a second window joins the running one', async () => {
        const { summarize, localModel } = await startSummarizing(createText(4));

        await Promise.all([summarize(), summarize()]);

        expect(localModel.inferences).toHaveLength(1);
    });

    test('that a kill left running is failed after the next launch', async () => {
        const { context, itemId } = await startSummarizing(createText(4));
        await context.store.write((transaction) => setSummaryState(transaction, itemId, 'running'));

        await startSummaryController(context).stop();

        expect((await getSummary(context.store, itemId))?.state).toBe('failed');
    });
});
