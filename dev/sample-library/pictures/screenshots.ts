import { citrus } from './food';
import {
    drawAt,
    drawBackground,
    drawCircle,
    drawPath,
    drawRect,
    drawRepeated,
    drawRing,
    drawStroke,
    drawText,
    getGradient,
    type Picture,
    type Shape,
} from './svg';

const SCREEN_SIZE = { width: 390, height: 844 };
const TEXT_COLOR = '#14141c';
const LABEL_COLOR = '#72727e';

export const CHAT_MESSAGES = [
    { isOwn: false, width: 232, text: 'We found the cabin key!' },
    { isOwn: true, width: 246, text: 'Great. Is there any Wi-Fi?' },
    { isOwn: false, width: 222, text: 'Network: Birch Hollow' },
    { isOwn: false, width: 244, text: 'The canoe is in the shed' },
    { isOwn: true, width: 226, text: 'Leaving Friday at four' },
    { isOwn: false, width: 268, text: 'Bring coffee and firewood' },
];

export const CAKE_INGREDIENTS = [
    '2 whole oranges',
    '250 g ground almonds',
    '200 g sugar',
    '6 eggs',
    '1 tsp baking powder',
    '4 cardamom pods',
];

function drawStatusBar(time: string, color: string): Shape {
    return [
        drawText(36, 36, time, 17, color, 700),
        drawRepeated(4, (index) =>
            drawRect(296 + index * 5, 31 - index * 2.5, 3.4, 5 + index * 2.5, color, 1)
        ),
        drawRect(326, 23, 27, 13, color, 4),
    ];
}

function drawField(x: number, y: number, label: string, value: string): Shape {
    return [
        drawText(x, y, label, 16, LABEL_COLOR),
        drawText(x, y + 36, value, 32, TEXT_COLOR, 700),
    ];
}

function drawBarcode(y: number, height: number): Shape {
    return drawRepeated(42, (index, random) =>
        drawRect(50 + index * 7, y, random.getElement([1.5, 3, 5.5]), height, TEXT_COLOR)
    );
}

export const boardingPass: Picture = {
    ...SCREEN_SIZE,
    draw: () => [
        drawBackground(getGradient('#0f2f78', '#1f6fd0')),
        drawStatusBar('9:12', '#ffffff'),
        drawText(26, 90, 'Atlântico Air', 22, '#ffffff', 700),
        drawRect(24, 112, 342, 520, '#ffffff', 22),
        [
            drawText(48, 152, 'Lisbon', 16, LABEL_COLOR),
            drawText(48, 200, 'LIS', 50, TEXT_COLOR, 700),
        ],
        [
            drawText(234, 152, 'Asturias', 16, LABEL_COLOR),
            drawText(232, 200, 'OVD', 50, TEXT_COLOR, 700),
        ],
        drawAt(
            182,
            182,
            drawPath(
                'M22 0q0-4-8-4H5L-7-22h-5l6 18h-9l-4-6h-4l3 10l-3 10h4l4-6h9l-6 18h5L5 4h9q8 0 8-4Z',
                '#1f6fd0'
            )
        ),
        drawField(48, 250, 'Boarding gate', 'B14'),
        drawField(176, 250, 'Time', '10:35'),
        drawField(284, 250, 'Seat', '7A'),
        drawRepeated(24, (index) => drawRect(30 + index * 14, 316, 8, 2, '#d4d4de')),
        drawBarcode(342, 120),
        drawField(48, 520, 'Passenger', 'Robin Alder'),
        drawText(48, 600, 'Flight AT 482 · Group 2', 17, LABEL_COLOR),
    ],
};

export const chat: Picture = {
    ...SCREEN_SIZE,
    draw: () => [
        drawBackground(getGradient('#e6f2dc', '#bfe2d4')),
        drawRect(0, 0, 390, 116, '#ffffff'),
        drawStatusBar('18:47', TEXT_COLOR),
        drawStroke('M30 72l-10 10l10 10', '#12876a', 3),
        drawCircle(70, 82, 22, getGradient('#ffb45c', '#f0628a')),
        drawText(61, 90, 'M', 22, '#ffffff', 700),
        drawText(104, 90, 'Maren', 22, TEXT_COLOR, 700),
        CHAT_MESSAGES.map(({ isOwn, width, text }, index) =>
            drawAt(isOwn ? 374 - width : 16, 136 + index * 62, [
                drawRect(0, 0, width, 50, isOwn ? '#12876a' : '#ffffff', 22),
                drawText(16, 32, text, 19, isOwn ? '#ffffff' : TEXT_COLOR),
            ])
        ),
        drawRect(16, 764, 358, 46, '#ffffff', 23),
        drawText(36, 793, 'Message', 18, LABEL_COLOR),
    ],
};

export const recipe: Picture = {
    ...SCREEN_SIZE,
    draw: () => [
        drawAt(0, 30, citrus.draw()),
        drawRect(0, 0, 390, 54, '#fffaf2'),
        drawStatusBar('12:03', TEXT_COLOR),
        drawRect(0, 230, 390, 660, '#fffaf2', 28),
        drawText(26, 284, 'Whole orange cake', 34, TEXT_COLOR, 700),
        drawText(26, 316, '1 h 20 min · Serves 8', 18, '#c2531a', 700),
        CAKE_INGREDIENTS.map((ingredient, index) => [
            drawRing(38, 360 + index * 46, 10, '#f08a2e', 2.5),
            drawText(62, 367 + index * 46, ingredient, 21, TEXT_COLOR),
        ]),
        drawRect(26, 664, 338, 56, '#f0701f', 28),
        drawText(132, 699, 'Start cooking', 20, '#ffffff', 700),
    ],
};

export const walkingRoute: Picture = {
    ...SCREEN_SIZE,
    draw: () => [
        drawBackground('#f2ece0'),
        drawAt(
            60,
            -80,
            drawRepeated(14, (index) =>
                drawStroke(
                    `M${index * 58 - 120} 0V1000M-140 ${index * 70}H600`,
                    '#ffffff',
                    index % 3 ? 6 : 12
                )
            ),
            1,
            14
        ),
        drawPath('M230 160l130 30l-26 112l-130-32Z', '#b5e0a0'),
        drawPath('M0 470Q140 430 220 500T390 520V640H0Z', '#8fcdf2'),
        drawStroke('M74 392L186 420L236 218L290 232', '#ffffff', 15),
        drawStroke('M74 392L186 420L236 218L290 232', '#1f6ff2', 9),
        [drawCircle(74, 392, 15, '#ffffff'), drawCircle(74, 392, 10, '#1f6ff2')],
        drawAt(290, 232, [
            drawPath('M0 0C-30-34-22-58 0-58S30-34 0 0Z', '#e8382e'),
            drawCircle(0, -37, 8, '#ffffff'),
        ]),
        drawStatusBar('15:26', TEXT_COLOR),
        drawRect(18, 60, 354, 58, '#ffffff', 29),
        drawText(42, 97, 'Botanical Garden', 23, TEXT_COLOR, 700),
        drawRect(0, 620, 390, 260, '#ffffff', 26),
        drawText(26, 678, '14 min walk', 32, '#12874a', 700),
        drawText(26, 712, '1.1 km · Open until 19:00', 19, LABEL_COLOR),
    ],
};

export const concertTicket: Picture = {
    ...SCREEN_SIZE,
    draw: () => [
        drawBackground('#17102e'),
        drawRepeated(7, (index) =>
            drawRing(
                300,
                150,
                26 + index * 30,
                ['#ffc93d', '#ff7a4a', '#e8357a'][index] ?? '#7a35c266',
                16
            )
        ),
        drawStatusBar('20:05', '#ffffff'),
        drawText(26, 270, 'Nocturne', 54, '#ffffff', 700),
        drawText(26, 322, 'Quartet', 54, '#ffffff', 700),
        drawRect(24, 352, 342, 330, '#ffffff', 22),
        drawField(48, 394, 'Harbour Hall', 'Saturday 20:30'),
        drawField(48, 474, 'Balcony', 'Row C, seat 12'),
        drawBarcode(546, 104),
    ],
};
