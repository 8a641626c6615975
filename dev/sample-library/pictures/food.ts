import { drawLeaf } from './nature';
import {
    drawAt,
    drawBackground,
    drawCircle,
    drawEllipse,
    drawHalo,
    drawPath,
    drawRect,
    drawRepeated,
    drawRing,
    drawRosette,
    drawRoundShadow,
    drawScattered,
    drawStroke,
    getGlow,
    getGradient,
    type Picture,
    type Shape,
} from './svg';

function drawFigHalf(): Shape {
    const outline = 'M0-46C8-24 34-18 34 8a34 32 0 0 1-68 0C-34-18-8-24 0-46Z';
    return [
        drawAt(3, 5, drawPath(outline, '#00000033')),
        drawPath(outline, '#54285c'),
        drawAt(0, 1, drawPath(outline, '#f9eccb'), 0.88),
        drawAt(0, 5, drawPath(outline, getGlow('#9c1434', '#e8505a')), 0.66),
        drawAt(
            0,
            9,
            drawRosette(13, [
                drawEllipse(0, -15, 0.9, 2.4, '#ffd98a'),
                drawCircle(2, -8, 0.9, '#ffd98a'),
            ])
        ),
    ];
}

function drawCitrusSlice(peelColor: string, fleshColor: string): Shape {
    return [
        drawRoundShadow(0, 0, 48),
        drawCircle(0, 0, 50, peelColor),
        drawCircle(0, 0, 45, '#fff6dc'),
        drawRosette(10, [
            drawPath('M0-5L-11-39Q0-44 11-39Z', fleshColor),
            drawStroke('M2-22L4-34', '#ffffff66', 1.4),
        ]),
    ];
}

function drawEggHalf(): Shape {
    return [
        drawEllipse(0, 0, 19, 25, '#fff6e4'),
        drawCircle(0, 3, 12, getGlow('#f5800f', '#ffbe2e')),
    ];
}

export const cremeBrulee: Picture = {
    width: 400,
    height: 340,
    draw: () => [
        drawBackground(getGradient('#1f6b70', '#12464f')),
        drawAt(
            300,
            -70,
            [
                drawRect(0, 0, 190, 250, '#f3e6d0'),
                [16, 26, 36].map((x) => drawRect(x, 0, 4, 250, '#d8604a')),
            ],
            1,
            20
        ),
        drawRoundShadow(176, 168, 132),
        drawCircle(176, 168, 134, getGradient('#fffdf8', '#e9e0d2')),
        drawRoundShadow(176, 168, 98),
        drawAt(176, 168, drawRosette(40, drawCircle(0, -96, 8, '#fffaf0'))),
        drawCircle(176, 168, 96, '#fffaf0'),
        drawCircle(176, 168, 87, getGlow('#d9822a', '#eeab42', '#f9d878')),
        drawScattered(30, [124, 116, 104, 104], (random) =>
            drawHalo(0, 0, random.getNumber(6, 18), '#9c4612')
        ),
        drawStroke('M120 140l26 12l8 26l-20 20M146 152l24-24', '#ffe9a8', 1.8),
        drawAt(206, 190, drawLeaf('#4a9c4a'), 0.6, 20),
        drawAt(200, 196, drawFigHalf(), 0.95, -30),
        drawAt(346, 268, drawFigHalf(), 1.1, 28),
        drawAt(40, 310, drawFigHalf(), 0.8, -60),
        drawAt(
            352,
            66,
            [
                drawEllipse(0, 0, 15, 22, '#d9a441'),
                drawEllipse(-3, -2, 8, 14, '#f2cd78'),
                drawRect(-3, 18, 6, 112, '#d9a441', 3),
            ],
            1,
            8
        ),
    ],
};

export const ramenBowl: Picture = {
    width: 400,
    height: 225,
    draw: () => [
        drawBackground(getGradient('#d8382e', '#a81f26')),
        drawRepeated(60, (index) =>
            drawRing((index % 10) * 44, Math.floor(index / 10) * 44, 31, '#ffffff14', 2)
        ),
        drawRoundShadow(190, 114, 118),
        drawCircle(190, 114, 120, '#18243f'),
        drawRing(190, 114, 113, '#f3e6d0', 2),
        drawCircle(190, 114, 104, getGlow('#f2bd62', '#cf7f2c')),
        drawRepeated(11, (index) =>
            drawStroke(`M${128 + index * 6} ${166 + index}q-22-26 0-46t4-46`, '#ffe9a8', 4)
        ),
        drawAt(200, 6, drawRect(0, 0, 46, 60, '#1f3a2c', 3), 1, 18),
        [
            { x: 250, y: 92 },
            { x: 254, y: 130 },
        ].map(({ x, y }) => [
            drawCircle(x, y, 30, '#9c5230'),
            drawCircle(x, y, 26, '#eebb9a'),
            drawRing(x, y, 14, '#fbe2cc', 4),
        ]),
        drawAt(180, 182, drawEggHalf(), 1, 20),
        drawAt(220, 178, drawEggHalf(), 1, -20),
        drawScattered(24, [126, 40, 56, 40], (random) =>
            drawRing(0, 0, 4, random.getElement(['#3f9a3c', '#8fce5a']), 2.6)
        ),
        drawStroke('M330 230L362 6M348 230L374 8', '#f2d3a0', 6),
    ],
};

export const citrus: Picture = {
    width: 400,
    height: 400,
    draw: () => [
        drawBackground(getGradient('#ffc9c2', '#ff9f9f')),
        drawRepeated(16, (index, random) =>
            drawAt(
                40 + (index % 4) * 110,
                50 + Math.floor(index / 4) * 105,
                drawLeaf(random.getElement(['#2f8a4f', '#1f6f48'])),
                1,
                random.getNumber(0, 360)
            )
        ),
        drawAt(120, 124, drawCitrusSlice('#ff8a1f', '#ffa51f'), 1.7),
        drawAt(290, 270, drawCitrusSlice('#ff9a4a', '#f0434f'), 1.85),
        drawAt(306, 84, drawCitrusSlice('#f7c80f', '#ffe04a'), 1.15),
        drawAt(92, 300, drawCitrusSlice('#4f9f2f', '#b5d94f'), 1.05),
        drawAt(170, 396, drawCitrusSlice('#f7c80f', '#ffe04a'), 0.85),
    ],
};

export const sourdough: Picture = {
    width: 400,
    height: 280,
    draw: () => [
        drawBackground('#f4efe4'),
        drawRepeated(10, (index) => [
            drawRect(index * 44, 0, 22, 280, '#3f74b855'),
            drawRect(0, index * 44, 400, 22, '#3f74b855'),
        ]),
        drawAt(
            200,
            140,
            [
                drawRect(-152, -96, 316, 208, '#00000030', 26),
                drawRect(-158, -104, 316, 208, getGradient('#8a5434', '#6b3d28'), 26),
                drawScattered(160, [-146, -96, 292, 192], (random) =>
                    drawCircle(0, 0, random.getNumber(0.4, 1.4), '#ffffff99')
                ),
                drawEllipse(6, 9, 126, 80, '#00000044'),
                drawEllipse(0, 0, 124, 78, getGlow('#f0d3a4', '#dc9c4f', '#a8561f')),
                drawPath('M-104 4Q0-66 104-8Q0-8-104 4Z', getGradient('#fff0cc', '#e8ad5c')),
                drawStroke('M-104 4Q0-8 104-8', '#7a3812', 4),
                drawRepeated(7, (index) =>
                    drawStroke(`M${index * 20 - 56} 20l-14 12l14 12`, '#fff0cc', 3.4)
                ),
            ],
            1,
            -9
        ),
    ],
};

export const flatWhite: Picture = {
    width: 400,
    height: 400,
    draw: () => [
        drawBackground('#f2e4d4'),
        drawScattered(130, [0, 0, 400, 400], (random) =>
            drawAt(
                0,
                0,
                drawPath(
                    'M0 0l9-3l5 8l-10 5Z',
                    random.getElement(['#e08a62', '#5f8f86', '#d9bf9c', '#ffffff'])
                ),
                random.getNumber(0.4, 1.4),
                random.getNumber(0, 360)
            )
        ),
        drawRoundShadow(200, 200, 148),
        drawCircle(200, 200, 150, getGlow('#0f6a62', '#0f6a62', '#1f9a8a')),
        drawRoundShadow(200, 200, 102),
        drawAt(200, 200, drawRect(90, -15, 56, 30, '#48bfa9', 15), 1, 32),
        drawCircle(200, 200, 106, '#48bfa9'),
        drawCircle(200, 200, 97, '#fffaf0'),
        drawCircle(200, 200, 90, getGlow('#d9a066', '#c47f42', '#8a4a22')),
        drawRepeated(4, (index) =>
            drawAt(
                200,
                228 - index * 23,
                drawPath(
                    'M0-8C-40-8-50-24-60-30C-76 14-30 42 0 42S76 14 60-30C50-24 40-8 0-8Z',
                    index % 2 ? '#fff6e6' : '#fbebd2'
                ) + drawStroke('M-60-30C-76 14-30 42 0 42S76 14 60-30', '#c98748', 5),
                1 - index * 0.2
            )
        ),
        drawAt(200, 146, drawPath('M0 16C-30-4-12-22 0-10C12-22 30-4 0 16Z', '#fff6e6')),
        drawStroke('M200 160V272', '#c98748', 2),
    ],
};
