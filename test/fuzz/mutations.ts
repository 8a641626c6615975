/** Arbitraries that damage a valid input in a few places, so that it reaches deep into a parser. */
import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';

/** `FUZZ_SEED=7 FUZZ_SCALE=50 npm test -- test/fuzz` searches further than `npm test` does. */
export function getFuzzParameters(runCount: number): fc.Parameters<unknown> {
    const { FUZZ_SEED = 1, FUZZ_SCALE = 1 } = process.env;
    return { seed: Number(FUZZ_SEED), numRuns: runCount * Number(FUZZ_SCALE), endOnFailure: true };
}

const UNUSUAL_STRINGS = [
    ...['', ' ', '\0', '\ud800', '"', "'", '%', '../x', '__proto__', 'constructor'],
    ...['{', '[1]', '[{}]', 'null', 'javascript:alert(1)', 'https://', 'x'.repeat(5000)],
];
const UNUSUAL_NUMBERS = [0, -1, 0.5, 2 ** 53 - 1, -(2 ** 53 - 1), 1e308];

export const unusualText = fc.oneof(
    fc.constantFrom(...UNUSUAL_STRINGS),
    fc.string({ unit: 'binary' })
);

/** Mostly keeps the type of `value`, because a schema stops a wrong type at once. */
function replaceValue(value: unknown): fc.Arbitrary<unknown> {
    const sameType = typeof value === 'number' ? fc.constantFrom(...UNUSUAL_NUMBERS) : unusualText;
    const anyType = fc.constantFrom(null, undefined, true, 7, [], {});
    return fc.oneof({ arbitrary: sameType, weight: 3 }, { arbitrary: anyType, weight: 1 });
}

function listValues(value: unknown, path: string[] = []): { path: string[]; value: unknown }[] {
    if (typeof value !== 'object' || value === null) return [];
    return Object.entries(value).flatMap(([key, child]) => [
        { path: [...path, key], value: child },
        ...listValues(child, [...path, key]),
    ]);
}

/** Replaces one value inside `document`. A counterexample prints the path and the new value. */
export function mutateJson<Document extends object>(document: Document): fc.Arbitrary<Document> {
    return fc
        .constantFrom(...listValues(document))
        .chain(({ path, value }) => fc.tuple(fc.constant(path), replaceValue(value)))
        .map(([path, value]) =>
            Object.defineProperty(set(cloneDeep(document), path, value), fc.toStringMethod, {
                value: () => `${path.join('.')} = ${fc.stringify(value).slice(0, 80)}`,
            })
        );
}

/** Deletes, inserts or overwrites bytes at up to three offsets. */
export function mutateBytes(content: string | Uint8Array): fc.Arbitrary<Uint8Array> {
    const original = [...Buffer.from(content)];
    const insertion = fc.oneof(
        fc.uint8Array({ maxLength: 4 }),
        fc.constantFrom(...'"\n,;<>&{}[]\\').map((character) => Buffer.from(character))
    );
    const edit = fc.tuple(fc.nat(original.length), fc.nat(8), fc.boolean(), insertion);
    return fc.array(fc.noBias(edit), { minLength: 1, maxLength: 3 }).map((edits) => {
        const bytes = [...original];
        for (const [offset, deletedCount, isOverwrite, inserted] of edits) {
            bytes.splice(offset, isOverwrite ? inserted.length : deletedCount, ...inserted);
        }
        return Uint8Array.from(bytes);
    });
}

export function parseJsonLines(bytes: Uint8Array): unknown[] {
    const lines = Buffer.from(bytes).toString().trimEnd().split('\n');
    return lines.map((line) => JSON.parse(line));
}

export function formatJsonLines(values: readonly unknown[]): Uint8Array {
    return Buffer.from(values.map((value) => `${JSON.stringify(value)}\n`).join(''));
}
