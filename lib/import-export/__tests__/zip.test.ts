import { strToU8, unzipSync, zipSync } from 'fflate';
import { readEntryChunks } from '@/lib/import-export/zip/zip-entry-chunks';
import { listZipEntries } from '@/lib/import-export/zip/zip-reader';
import { createZipWriter, type ZipWriter } from '@/lib/import-export/zip/zip-writer';
import type { FileReader } from '@/services/file-store';

async function writeArchive(addEntries: (zip: ZipWriter) => Promise<void>): Promise<Buffer> {
    const chunks: Uint8Array[] = [];
    const zip = createZipWriter({ appendBytes: async (bytes) => void chunks.push(bytes) });
    await addEntries(zip);
    await zip.finishArchive();
    return Buffer.concat(chunks);
}

function createReader(archive: Uint8Array): FileReader {
    return {
        byteCount: archive.length,
        readBytes: async (offset, length) => archive.subarray(offset, offset + length),
        close: async () => {},
    };
}

async function readEntry(archive: Uint8Array, name: string): Promise<Buffer> {
    const reader = createReader(archive);
    const entry = (await listZipEntries(reader)).get(name);
    if (!entry) throw new Error(`The archive has no entry "${name}".`);
    const chunks: Uint8Array[] = [];
    for await (const chunk of readEntryChunks(reader, entry)) chunks.push(chunk);
    return Buffer.concat(chunks);
}

test('writes an archive that another reader opens', async () => {
    const content = strToU8('line\n'.repeat(50_000));

    const archive = await writeArchive((zip) => zip.addCompressedEntry('a.txt', [content]));

    expect(Buffer.compare(unzipSync(archive)['a.txt'] ?? Buffer.of(), content)).toBe(0);
});

test('reads a stored file that contains ZIP signatures', async () => {
    const content = Buffer.from('PK\x07\x08 PK\x03\x04 PK\x01\x02 '.repeat(20));

    const archive = await writeArchive((zip) => zip.addStoredEntry('a.jpg', [content]));

    expect(await readEntry(archive, 'a.jpg')).toEqual(content);
});

test('writes and reads more than 65,535 entries', async () => {
    const archive = await writeArchive(async (zip) => {
        for (let index = 0; index <= 65_536; index++) {
            await zip.addStoredEntry(`${index}`, [Uint8Array.of(index % 251)]);
        }
    });

    expect(await readEntry(archive, '65536')).toEqual(Buffer.of(65_536 % 251));
});

test('refuses an entry with a changed byte', async () => {
    const archive = await writeArchive((zip) => zip.addStoredEntry('a', [strToU8('original')]));
    archive.write('O', archive.indexOf('original'));

    await expect(readEntry(archive, 'a')).rejects.toMatchObject({ code: 'damagedArchive' });
});

test('stops inflating an entry that is larger than it declares', async () => {
    const archive = Buffer.from(zipSync({ a: new Uint8Array(100_000) }));
    archive.writeUInt32LE(10, archive.indexOf('PK\x01\x02') + 24);

    await expect(readEntry(archive, 'a')).rejects.toThrow('exceeds 10 bytes');
});
