import uniq from 'lodash/uniq';
import { getLabelKey } from '@/utils/label-key';
import { hasUnspacedScript } from '@/utils/text-folding';

/** Shorter words differ in meaning by their last letter: new and news, io and ios. */
const MIN_SINGULAR_LENGTH = 4;
const MAX_UNSPACED_LABEL_LENGTH = 5;

const PLURAL_ENDINGS = [
    ['', 's'],
    ['ch', 'ches'],
    ['sh', 'shes'],
    ['x', 'xes'],
    ['o', 'oes'],
    ['y', 'ies'],
] as const;

const WORD = /[\p{L}\p{M}\p{N}+#]+/gu;

function replaceEnding(key: string, ending: string, newEnding: string): string {
    return key.slice(0, key.length - ending.length) + newEnding;
}

/** Returns the key of `label`, then the keys of its plural, singular and one-word spellings. */
export function getKeyVariants(label: string): string[] {
    const key = getLabelKey(label);
    const variants = [key];
    for (const [singularEnding, pluralEnding] of PLURAL_ENDINGS) {
        if (key.endsWith(singularEnding) && key.length >= MIN_SINGULAR_LENGTH) {
            variants.push(replaceEnding(key, singularEnding, pluralEnding));
        }
        const singular = replaceEnding(key, pluralEnding, singularEnding);
        if (key.endsWith(pluralEnding) && singular.length >= MIN_SINGULAR_LENGTH) {
            variants.push(singular);
        }
    }
    return uniq([...variants, key.replaceAll(' ', '')]);
}

function getSubstrings(run: string): string[] {
    const substrings = [];
    for (let start = 0; start < run.length; start++) {
        for (let length = 2; length <= MAX_UNSPACED_LABEL_LENGTH; length++) {
            substrings.push(run.slice(start, start + length));
        }
    }
    return substrings;
}

/** Returns the key of every label of one or two words that `text` could be mentioning. */
export function getMentionedKeys(text: string): string[] {
    const words = getLabelKey(text).match(WORD) ?? [];
    return uniq(
        words.flatMap((word, index) =>
            hasUnspacedScript(word)
                ? [word, ...getSubstrings(word)]
                : [word, `${word}s`, words.slice(index, index + 2).join(' ')]
        )
    );
}
