import countBy from 'lodash/countBy';
import sortedIndex from 'lodash/sortedIndex';
import { createRandom, getCyclicElement, type Random } from './random';
import { SAMPLE_ITEMS } from './sample-items';

const VOCABULARY_SIZE = 50_000;
const ONSETS = 'b c d f g h j k l m n p r s t v w br ch cl cr fl gr pl pr sh sp st th tr'.split(
    ' '
);
const VOWELS = 'a a e e e i i o o u ea ou'.split(' ');
const ENDINGS = ['', '', 's', 'n', 'r', 't', 'l', 'd', 'ng', 'ly', 'ted', 'tion'];

export interface Vocabulary {
    /** Distinct lowercase words, the most frequent first. */
    words: string[];
    /** Draws a word with a probability inversely proportional to its rank (Zipf's law). */
    drawWord(random: Random): string;
}

function getSampleWordsByFrequency(): string[] {
    const text = SAMPLE_ITEMS.map((item) => item.html ?? item.text ?? '').join(' ');
    const words = text
        .replace(/<[^>]*>/g, ' ')
        .toLowerCase()
        .match(/\p{L}+/gu);
    return Object.entries(countBy(words))
        .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
        .map(([word]) => word);
}

function createPseudoword(random: Random): string {
    const syllables = Array.from(
        { length: random.getInteger(2, 3) },
        () => random.getElement(ONSETS) + random.getElement(VOWELS)
    );
    return syllables.join('') + random.getElement(ENDINGS);
}

/** The sample articles' English words, followed by a long tail of pronounceable pseudowords. */
export function createVocabulary(): Vocabulary {
    const distinctWords = new Set(getSampleWordsByFrequency());
    const pseudowordRandom = createRandom(VOCABULARY_SIZE);
    while (distinctWords.size < VOCABULARY_SIZE) {
        distinctWords.add(createPseudoword(pseudowordRandom));
    }
    const words = [...distinctWords];

    let totalWeight = 0;
    const cumulativeWeights = words.map((_, index) => {
        totalWeight += 1 / (index + 1);
        return totalWeight;
    });
    return {
        words,
        drawWord: (random) =>
            getCyclicElement(
                words,
                sortedIndex(cumulativeWeights, random.getNumber(0, totalWeight))
            ),
    };
}
