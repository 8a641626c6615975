import { getCyclicElement } from '@/dev/sample-library/random';
import { drawLeaf, drawSun } from './nature';
import {
    drawAt,
    drawBackground,
    drawCircle,
    drawEllipse,
    drawHalo,
    drawPath,
    drawRect,
    drawRepeated,
    drawStroke,
    getGradient,
    type Picture,
    type Shape,
} from './svg';

const BOOK_COLORS = ['#e8553c', '#f5b83d', '#f7ead2', '#2f9c8f', '#f29a9a', '#5a8fd8', '#c2405c'];

/** Draws a potted plant that stands on the origin. */
export function drawPlant(potColor: string): Shape {
    return [
        drawRepeated(7, (index) => {
            const stemLength = 62 - Math.abs(index - 3) * 13;
            const leaf = drawLeaf(getCyclicElement(['#2f8f5b', '#1c6b4a', '#55ad66'], index));
            return drawAt(
                0,
                -36,
                [
                    drawStroke(`M0 0V${-stemLength}`, '#1c6b4a', 2),
                    drawAt(0, -stemLength, leaf, 0.9),
                ],
                1,
                (index - 3) * 19
            );
        }),
        drawPath('M-25-42H25L19 0H-19Z', potColor),
        drawPath('M8-42H25L19 0H6Z', '#00000020'),
    ];
}

function drawPendant(x: number, y: number, shadeOutline: string, color: string): Shape {
    return drawAt(x, y, [
        drawHalo(0, 20, 92, '#ffd27a'),
        drawStroke('M0-40V-200', '#10221f', 2),
        drawCircle(0, 2, 12, '#fffbe0'),
        drawPath(shadeOutline, color),
    ]);
}

export const pendantLamps: Picture = {
    width: 400,
    height: 320,
    draw: () => [
        drawBackground(getGradient('#173f3c', '#2a5f52')),
        drawRepeated(20, (index) => drawRect(index * 21, 0, 1.5, 320, '#00000022')),
        drawPendant(84, 122, 'M-50 0a50 46 0 0 1 100 0Z', getGradient('#ff8a5c', '#e2482c')),
        drawPendant(318, 104, 'M-46 0L-10-48H10L46 0Z', getGradient('#ffd45c', '#e89f1f')),
        drawPendant(
            202,
            164,
            'M-58 0Q-50-18-26-22H-40Q-30-38-12-40V-52H12V-40Q30-38 40-22H26Q50-18 58 0Z',
            getGradient('#fffaf0', '#f0cfb0')
        ),
        drawRect(0, 276, 400, 44, getGradient('#d99a5c', '#9c5c34')),
        drawEllipse(202, 286, 130, 8, '#ffe2a055'),
        [186, 206, 197].map((x) => drawCircle(x, x === 197 ? 246 : 258, 12, '#ff9f2e')),
        drawPath('M156 260H238Q232 286 197 286T156 260Z', '#f7efe0'),
        drawAt(340, 286, drawPlant('#f29a8a'), 0.55),
    ],
};

export const readingCorner: Picture = {
    width: 400,
    height: 470,
    draw: () => [
        drawBackground(getGradient('#f7c9b0', '#eda98f')),
        drawPath('M44 250V122a78 78 0 0 1 156 0V250Z', '#fff6ea'),
        drawPath('M54 240V122a68 68 0 0 1 136 0V240Z', getGradient('#5fb2e2', '#d8f0f0')),
        drawSun(150, 112, 12, '#fffbe0'),
        drawPath('M54 200Q100 170 140 198T190 190V240H54Z', '#5aa878'),
        drawStroke('M122 54V240M54 146H190', '#fff6ea', 5),
        [
            drawRect(256, 70, 88, 108, '#3a2c38'),
            drawRect(261, 75, 78, 98, '#fff3df'),
            drawCircle(300, 112, 22, '#e8553c'),
            drawPath('M268 166a32 32 0 0 1 64 0Z', '#1f4f8a'),
        ],
        drawRect(0, 372, 400, 98, getGradient('#b8744a', '#8f5236')),
        drawRect(0, 364, 400, 9, '#fff6ea'),
        drawEllipse(230, 424, 158, 30, '#f7ead2'),
        drawEllipse(252, 420, 98, 13, '#00000022'),
        drawStroke('M196 380L186 420M308 380L318 420', '#4a2c22', 8),
        drawRect(186, 226, 132, 130, getGradient('#2560b0', '#173f86'), 40),
        drawAt(254, 304, drawRect(-34, -30, 68, 60, '#f7b92e', 14), 1, -10),
        drawRect(180, 332, 144, 54, '#2f70c4', 18),
        [160, 310].map((x) => drawRect(x, 300, 34, 84, '#1c4c9a', 17)),
        drawAt(76, 404, drawPlant('#fff3df'), 1.15),
    ],
};

export const bookshelf: Picture = {
    width: 400,
    height: 250,
    draw: () => [
        drawBackground(getGradient('#27305c', '#1a2044')),
        [112, 234].map((shelfY, rowIndex) => [
            drawRepeated(15 + rowIndex, (index, random) => {
                const height = random.getNumber(62, 94);
                return drawAt(index * 19.5 + (rowIndex === 0 ? 10 : 82), shelfY - height, [
                    drawRect(
                        0,
                        0,
                        18,
                        height,
                        getCyclicElement(BOOK_COLORS, index * 3 + rowIndex),
                        2
                    ),
                    drawRect(0, 9, 18, 3, '#00000033'),
                    drawRect(6, 20, 6, random.getNumber(12, 34), '#ffffff77', 2),
                ]);
            }),
            drawRect(0, shelfY, 400, 10, '#d99a5c'),
        ]),
        drawAt(352, 112, drawPlant('#f7ead2'), 0.58),
        drawHalo(42, 184, 70, '#ffd27a'),
        drawRect(37, 190, 10, 44, '#f7ead2', 3),
        drawPath('M14 194a28 30 0 0 1 56 0Z', '#ffb43d'),
    ],
};
