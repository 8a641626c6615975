/** Word counting that gives the preview believable topics, tags and points for English text. */

import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import type { Classification } from '@/services/local-model';

const TAG_COUNT = 4;
const POINT_COUNT = 4;

const STOP_WORDS = new Set(
    `about above after again against also always another around because been before being below
    best between both cannot could days does doing down during each even every first five four from
    have having here home html http https into just last like long made make many more most much
    must never next note once only other over picture same should shows since some source still such
    take text than that their them then there these they this those three through time title under
    until very well were what when where which while will with without would your example`.split(
        /\s+/
    )
);

const TOPIC_WORDS = {
    Travel: 'travel trip flight hotel hut hiking trail train gate boarding city map island route',
    Food: 'recipe cook bake oven flour sugar bread dough coffee dinner sauce cream restaurant',
    Nature: 'bird forest tree river flower wildlife landscape sky outdoor species lake meadow',
    Science: 'science research study star planet physics experiment cell telescope orbit',
    Design: 'design typeface font color layout poster architecture logo type',
    Home: 'house room garden furniture plant kitchen shelf lamp paint repair',
    Technology: 'software code app computer data programming server model developer api',
    Music: 'music song album concert band guitar piano quartet',
    Money: 'money price market budget tax invest bank economy',
    Health: 'health sleep exercise doctor fitness running diet',
};

function countKeywords(text: string): Map<string, number> {
    const words = text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
    return new Map(Object.entries(countBy(words.filter((word) => !STOP_WORDS.has(word)))));
}

export function guessClassification(text: string, knownTags: string[]): Classification {
    const counts = countKeywords(text);
    const getCount = (word: string): number =>
        (counts.get(word) ?? 0) + (counts.get(`${word}s`) ?? 0);
    const topicScores = Object.entries(TOPIC_WORDS).map(([topic, words]) => ({
        topic,
        score: sumBy(words.split(' '), getCount),
    }));
    const bestTopic = maxBy(topicScores, 'score');
    const [firstLine = ''] = text.toLowerCase().split('\n', 1);
    const getTagScore = (word: string): number =>
        getCount(word) + (knownTags.includes(word) ? 3 : 0) + (firstLine.includes(word) ? 2 : 0);
    const keywords = [...counts.keys()].filter((word) => word.length > 3);
    return {
        topic: bestTopic?.score ? bestTopic.topic : 'Reading',
        tags: sortBy(keywords, (word) => -getTagScore(word)).slice(0, TAG_COUNT),
    };
}

/** Returns the sentence with the most frequent words from each quarter of `text`. */
export function pickKeySentences(text: string): string[] {
    const counts = countKeywords(text);
    const sentences = uniq(text.split(/(?<=[.!?])\s+|(?<=。)|\n/)).filter(
        (sentence) => sentence.length >= 30 && sentence.length <= 140
    );
    const getScore = (sentence: string): number =>
        sumBy([...countKeywords(sentence).keys()], (word) =>
            word.length > 3 ? (counts.get(word) ?? 0) : 0
        ) / Math.sqrt(sentence.length);
    return Array.from({ length: POINT_COUNT }).flatMap((_, index) => {
        const getBoundary = (position: number): number =>
            Math.round((sentences.length * position) / POINT_COUNT);
        return maxBy(sentences.slice(getBoundary(index), getBoundary(index + 1)), getScore) ?? [];
    });
}
