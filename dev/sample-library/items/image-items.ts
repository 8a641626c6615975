import { CAKE_INGREDIENTS, CHAT_MESSAGES } from '@/dev/sample-library/pictures/screenshots';
import type { SampleItem } from '@/dev/sample-library/sample-item';

export const PHOTO_ITEMS: SampleItem[] = [
    {
        kind: 'photo',
        ageDays: 0.1,
        pictures: ['yellowTram', 'rooftops', 'blueTiles', 'sunsetSail'],
        topic: 'Travel',
        tags: ['lisbon', 'trams', 'weekend'],
    },
    {
        kind: 'photo',
        ageDays: 2.2,
        pictures: ['poppyMeadow'],
        topic: 'Nature',
        tags: ['meadow', 'poppies', 'spring'],
    },
    {
        kind: 'photo',
        ageDays: 5.1,
        pictures: ['flatWhite'],
        topic: 'Food',
        tags: ['coffee', 'cafés', 'breakfast'],
        note: 'The place behind the market. Closed on Mondays.',
    },
    {
        kind: 'photo',
        ageDays: 10,
        pictures: ['autumnLake', 'kingfisher'],
        topic: 'Nature',
        tags: ['lakes', 'canoeing', 'autumn'],
        color: 'green',
    },
    {
        kind: 'photo',
        ageDays: 23,
        pictures: ['balloons'],
        topic: 'Travel',
        tags: ['balloons', 'sunrise', 'valleys'],
    },
];

export const SCREENSHOT_ITEMS: SampleItem[] = [
    {
        kind: 'screenshot',
        ageDays: 1.1,
        pictures: ['boardingPass'],
        ocrText:
            'Atlântico Air\nLisbon LIS\nAsturias OVD\nBoarding gate B14\nTime 10:35\nSeat 7A\nPassenger Robin Alder\nFlight AT 482 · Group 2',
        topic: 'Travel',
        tags: ['flight', 'lisbon', 'boarding'],
        color: 'red',
    },
    {
        kind: 'screenshot',
        ageDays: 6.1,
        pictures: ['chat'],
        ocrText: ['Maren', ...CHAT_MESSAGES.map(({ text }) => text)].join('\n'),
        topic: 'Travel',
        tags: ['cabin', 'weekend', 'plans'],
    },
    {
        kind: 'screenshot',
        ageDays: 11,
        pictures: ['recipe'],
        ocrText: ['Whole orange cake', '1 h 20 min · Serves 8', ...CAKE_INGREDIENTS].join('\n'),
        topic: 'Food',
        tags: ['cake', 'almonds', 'baking'],
        color: 'yellow',
    },
    {
        kind: 'screenshot',
        ageDays: 16,
        pictures: ['concertTicket'],
        ocrText: 'Nocturne Quartet\nHarbour Hall\nSaturday 20:30\nBalcony\nRow C, seat 12',
        topic: 'Music',
        tags: ['concerts', 'tickets', 'strings'],
    },
    {
        kind: 'screenshot',
        ageDays: 31,
        pictures: ['walkingRoute'],
        ocrText: 'Botanical Garden\n14 min walk\n1.1 km · Open until 19:00',
        topic: 'Travel',
        tags: ['maps', 'gardens', 'walking'],
        daysInTrash: 12,
    },
];
