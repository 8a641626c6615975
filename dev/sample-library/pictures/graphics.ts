import { getCyclicElement } from '@/dev/sample-library/random';
import { drawPlant } from './interiors';
import { drawCloud, drawStars, drawSun } from './nature';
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
    drawStroke,
    getGradient,
    type Picture,
} from './svg';

const POSTER_COLORS = ['#e8432e', '#f7ecd4', '#1c3f94', '#f7b81f', '#17171f', '#f2a39a', '#1f8a78'];
const POSTER_SHAPES = [
    'M-50-50H50A100 100 0 0 1-50 50Z',
    'M-38 0a38 38 0 0 1 76 0a38 38 0 0 1-76 0Z',
    'M-50 0a50 50 0 0 1 100 0ZM-50 50a50 50 0 0 1 100 0Z',
    'M-50-50L50 50H-50Z',
    'M-50-50h100v20h-100ZM-50-10h100v20h-100ZM-50 30h100v20h-100Z',
];
const PAINT_COLORS = ['#e8255c', '#ff6a2e', '#ffc21f', '#7ac943', '#12b5b0', '#1f6fe2', '#7a3fd0'];

export const geometricPoster: Picture = {
    width: 400,
    height: 500,
    draw: () =>
        drawRepeated(20, (index, random) =>
            drawAt(
                50 + (index % 4) * 100,
                50 + Math.floor(index / 4) * 100,
                [
                    drawRect(-50, -50, 100.5, 100.5, getCyclicElement(POSTER_COLORS, index * 2)),
                    drawPath(
                        getCyclicElement(POSTER_SHAPES, index * 3),
                        getCyclicElement(POSTER_COLORS, index * 2 + 1)
                    ),
                ],
                1,
                90 * random.getInteger(0, 3)
            )
        ),
};

export const paintStrokes: Picture = {
    width: 400,
    height: 225,
    draw: () => [
        drawBackground('#fbf3e4'),
        PAINT_COLORS.map((color, index) =>
            drawAt(
                62 + index * 54,
                -20,
                [
                    drawRepeated(12 + index, (bristleIndex, random) =>
                        drawStroke(
                            `M${(bristleIndex * 44) / (11 + index) - 22} 0v${random.getNumber(176, 212) - (index % 3) * 16}`,
                            color,
                            7
                        )
                    ),
                    drawRepeated(5, (bristleIndex, random) =>
                        drawStroke(
                            `M${bristleIndex * 9 - 18} ${random.getNumber(0, 70)}v90`,
                            '#ffffff38',
                            1.2
                        )
                    ),
                ],
                1,
                12
            )
        ),
        drawAt(
            236,
            196,
            [
                drawPath('M0 0Q20-16 44-8V8Q20 16 0 0Z', '#1f6fe2'),
                drawRect(42, -8, 30, 16, '#b8bcc8', 2),
                drawPath('M72-8L200-4V4L72 8Z', '#2a1f2f'),
            ],
            1,
            -6
        ),
    ],
};

export const bicycle: Picture = {
    width: 400,
    height: 225,
    draw: () => [
        drawBackground(getGradient('#7fd8d0', '#e2f7dc')),
        drawSun(340, 46, 18, '#fffbe0'),
        drawCloud(70, 52, 0.8, '#ffffff'),
        drawPath('M0 160Q90 110 200 150T400 130V225H0Z', '#8fcf8a'),
        drawRect(0, 196, 400, 29, '#f2d9a0'),
        drawEllipse(200, 204, 140, 5, '#00000022'),
        [120, 280].map((x) =>
            drawAt(x, 150, [
                drawRosette(18, drawStroke('M0 0V-48', '#ffffffcc', 1)),
                drawRing(0, 0, 50, '#22283c', 6),
                drawRing(0, 0, 45.5, '#f2d9a0', 3),
            ])
        ),
        drawStroke('M120 150L168 78H256L190 152ZM190 152L163 62M280 150L250 58', '#e8382e', 6),
        drawStroke('M148 59h30M250 58h20q16 4 8 20h-10M190 152l12 20h9', '#22283c', 6),
        drawRing(190, 152, 11, '#22283c', 4),
    ],
};

export const nightSkyIcon: Picture = {
    width: 400,
    height: 400,
    draw: () => [
        drawBackground(getGradient('#14125c', '#5a2aa8', '#f0628a')),
        drawStars(60, 300),
        drawHalo(190, 180, 170, '#b88aff'),
        drawPath(
            'M214 76A108 108 0 1 0 300 226A92 92 0 0 1 214 76Z',
            getGradient('#fffbe6', '#ffd27a')
        ),
        drawAt(286, 124, drawPath('M0-38Q5-5 38 0Q5 5 0 38Q-5 5-38 0Q-5-5 0-38Z', '#ffffff')),
        drawPath('M0 350Q120 300 220 344T400 330V400H0Z', '#1a1148'),
    ],
};

export const tideIcon: Picture = {
    width: 400,
    height: 400,
    draw: () => [
        drawBackground(getGradient('#ffe2a8', '#ffb48a')),
        drawCircle(200, 170, 88, '#ff6a4a'),
        ['#5fd8e0', '#1f9fd0', '#14589f'].map((color, index) =>
            drawAt(
                -index * 66,
                214 + index * 58,
                drawPath('M0 0q50-44 100 0t100 0t100 0t100 0t100 0t100 0V200H0Z', color)
            )
        ),
    ],
};

export const plantIcon: Picture = {
    width: 400,
    height: 400,
    draw: () => [
        drawBackground(getGradient('#eaf9c8', '#9fdf9f')),
        drawAt(200, 346, drawPlant('#f0784a'), 1.9),
    ],
};

export const timerIcon: Picture = {
    width: 400,
    height: 400,
    draw: () => [
        drawBackground(getGradient('#ff8a3d', '#e8254f')),
        drawCircle(200, 200, 132, '#fff6ea'),
        drawPath('M200 200V92A108 108 0 0 1 293 254Z', '#ffc2a8'),
        drawAt(200, 200, drawRosette(12, drawStroke('M0-96V-110', '#c2304a', 7))),
        drawStroke('M200 200L268 240', '#2a1a30', 14),
        drawCircle(200, 200, 17, '#2a1a30'),
    ],
};
