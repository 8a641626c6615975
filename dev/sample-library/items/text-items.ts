import type { SampleItem } from '@/dev/sample-library/sample-item';

export const TEXT_ITEMS: SampleItem[] = [
    {
        kind: 'text',
        ageDays: 0.2,
        text: 'I went to the woods because I wished to live deliberately, to front only the essential facts of life.',
        topic: 'Reading',
        tags: ['walden', 'quotes', 'thoreau'],
        color: 'purple',
    },
    {
        kind: 'text',
        ageDays: 4.1,
        text: 'Hope is the thing with feathers\nThat perches in the soul,\nAnd sings the tune without the words,\nAnd never stops at all',
        topic: 'Reading',
        tags: ['poems', 'dickinson', 'hope'],
    },
    {
        kind: 'text',
        ageDays: 14.1,
        text: 'Green tea: 2 g per cup, water at 75 °C, ninety seconds. The second steep is the best one.',
        topic: 'Food',
        tags: ['tea', 'brewing', 'mornings'],
    },
    {
        kind: 'text',
        ageDays: 24,
        text: 'Have nothing in your houses that you do not know to be useful, or believe to be beautiful.',
        topic: 'Home',
        tags: ['quotes', 'william morris', 'craft'],
    },
];
