import { basename } from 'node:path';
import {
    createAttachments,
    startOrganizing,
} from '@/lib/classification/__tests__/organizing-fixtures';
import { requestOcr } from '@/stores/db/organizing-jobs';

function createScreenshot(...names: string[]) {
    return { kind: 'screenshot', attachments: createAttachments(...names) } as const;
}

function readNameUnlessDamaged(imageUri: string): string {
    if (imageUri.includes('damaged')) throw new Error(`Cannot decode ${imageUri}`);
    return basename(imageUri);
}

test('reads every image of a card, in order, and no video', async () => {
    const { saveItem, textReader } = await startOrganizing();
    textReader.setText(readNameUnlessDamaged);

    const item = await saveItem(createScreenshot('a.png', 'b.mp4', 'c.png'));

    expect(item).toMatchObject({ ocrStatus: 'done', ocrText: 'a.png\n\nc.png' });
});

test('a screenshot without text is done, with empty text', async () => {
    const { saveItem } = await startOrganizing();

    expect(await saveItem(createScreenshot('a.png'))).toMatchObject({
        ocrStatus: 'done',
        ocrText: '',
    });
});

test('a screenshot is classified by its text', async () => {
    const { saveItem, textReader, localModel } = await startOrganizing();
    textReader.setText('Boarding gate');

    await saveItem(createScreenshot('a.png'));

    expect(localModel.inferences).toMatchObject([{ text: 'Text: Boarding gate' }]);
});

test('an unreadable image fails the item and keeps the text of the others', async () => {
    const { saveItem, textReader } = await startOrganizing();
    textReader.setText(readNameUnlessDamaged);

    const item = await saveItem(createScreenshot('damaged.png', 'b.png'));

    expect(item).toMatchObject({ ocrStatus: 'failed', ocrText: 'b.png', sortStatus: 'done' });
});

test('a failed second reading keeps the earlier text', async () => {
    const { store, saveItem, textReader, runJobs, readItem } = await startOrganizing();
    const { id } = await saveItem({ ...createScreenshot('damaged.png'), ocrText: 'Earlier' });
    textReader.setText(readNameUnlessDamaged);

    await store.write((transaction) => requestOcr(transaction, id));
    await runJobs();

    expect(await readItem(id)).toMatchObject({ ocrStatus: 'failed', ocrText: 'Earlier' });
});

describe('with Read screenshots off', () => {
    test('a screenshot is not read, and is classified by its image labels', async () => {
        const { saveItem, setSwitch, imageLabeler } = await startOrganizing();
        imageLabeler.setLabels(['map']);
        await setSwitch('readScreenshots', false);

        const item = await saveItem(createScreenshot('a.png'));

        expect(item).toMatchObject({ ocrStatus: 'none', ocrText: null, topicName: 'Travel' });
    });

    test('a reading that was running is dropped', async () => {
        const { saveItem, setSwitch, textReader } = await startOrganizing();
        textReader.setText(async () => {
            await setSwitch('readScreenshots', false);
            return 'Private';
        });

        expect(await saveItem(createScreenshot('a.png'))).toMatchObject({
            ocrStatus: 'none',
            ocrText: null,
        });
    });

    test('a photo is still read on request', async () => {
        const { store, saveItem, setSwitch, textReader, runJobs, readItem } =
            await startOrganizing();
        textReader.setText('Menu');
        await setSwitch('readScreenshots', false);
        const { id } = await saveItem({ kind: 'photo', attachments: createAttachments('a.png') });

        await store.write((transaction) => requestOcr(transaction, id));
        await runJobs();

        expect((await readItem(id)).ocrText).toBe('Menu');
    });

    test('turning it on reads the skipped screenshots, and no photo', async () => {
        const { saveItem, setSwitch, textReader, runJobs, readItem } = await startOrganizing();
        textReader.setText('Gate');
        await setSwitch('readScreenshots', false);
        const screenshot = await saveItem(createScreenshot('a.png'));
        const photo = await saveItem({ kind: 'photo', attachments: createAttachments('b.png') });

        await setSwitch('readScreenshots', true);
        await runJobs();

        expect((await readItem(screenshot.id)).ocrText).toBe('Gate');
        expect((await readItem(photo.id)).ocrText).toBeNull();
    });
});
