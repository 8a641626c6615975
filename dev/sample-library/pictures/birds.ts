import { drawLeaf, drawRipples } from './nature';
import {
    drawAt,
    drawBackground,
    drawCircle,
    drawEllipse,
    drawHalo,
    drawPath,
    drawRect,
    drawRepeated,
    drawScattered,
    drawStroke,
    getGradient,
    type Picture,
    type Shape,
} from './svg';

interface Plumage {
    back: string;
    breast: string;
    wing: string;
    cheek: string;
    beak: string;
    beakLength: number;
    iris: string;
}

/** Draws a bird that faces right, with its feet at the origin. */
function drawBird({ back, breast, wing, cheek, beak, beakLength, iris }: Plumage): Shape {
    return [
        drawStroke('M-6-20L-4 0h9M10-22L12 0h9', '#c2603c', 3),
        drawPath('M-34-46L-88-8L-72 0L-20-24Z', wing),
        drawPath(`M50-118L${54 + beakLength}-107L50-101Z`, beak),
        drawPath(
            'M-50-32C-40-70-14-84-6-106C2-140 54-140 56-108C56-94 48-90 48-72C48-26 4-6-50-32Z',
            back
        ),
        drawPath('M54-100C50-92 48-86 48-72C48-26 4-6-42-28C0-40 10-70 18-92Z', breast),
        drawPath('M54-103C40-106 20-106 2-100C8-86 34-84 50-90Z', cheek),
        drawPath('M6-90C26-66 2-34-62-26C-44-58-22-92 6-90Z', wing),
        drawStroke('M-2-62Q-16-44-40-36M-8-72Q-20-56-36-48', '#ffffff44', 2),
        drawCircle(35, -114, 5.5, iris),
        drawCircle(35, -114, 3.2, '#10101c'),
        drawCircle(36.5, -115.5, 1.3, '#ffffff'),
    ];
}

function drawBokeh(count: number, color: string): Shape {
    return drawScattered(count, [0, 0, 400, 240], (random) =>
        drawHalo(0, 0, random.getNumber(14, 46), color)
    );
}

export const kingfisher: Picture = {
    width: 400,
    height: 320,
    draw: () => [
        drawBackground(getGradient('#d8eca8', '#6fb88a', '#1f7078')),
        drawBokeh(16, '#f7ffd0'),
        drawRipples(20, [0, 280, 400, 40], '#ffffff44'),
        drawRepeated(6, (index, random) =>
            drawAt(
                index < 3 ? 12 + index * 20 : 280 + index * 20,
                330,
                [drawStroke('M0 0V-230', '#2a6b4f', 3), drawRect(-5, -214, 10, 46, '#6b4430', 5)],
                random.getNumber(0.65, 1.05),
                random.getNumber(-6, 6)
            )
        ),
        drawStroke('M-10 276Q120 244 290 250M230 249l40 22', '#54382c', 12),
        drawAt(
            176,
            246,
            drawBird({
                back: getGradient('#0f8fd0', '#22c8e2'),
                breast: getGradient('#ffa02e', '#e8621a'),
                wing: getGradient('#0f78c2', '#0b4a94'),
                cheek: '#fff6e6',
                beak: '#1c2230',
                beakLength: 52,
                iris: '#10101c',
            }),
            1.4
        ),
    ],
};

export const nuthatch: Picture = {
    width: 400,
    height: 290,
    draw: () => [
        drawBackground(getGradient('#ffeab8', '#f2b45c')),
        drawBokeh(14, '#fffbe6'),
        drawRect(0, 0, 150, 290, getGradient('#6b4a3c', '#46302c')),
        drawScattered(70, [0, -30, 144, 310], (random) =>
            drawStroke(
                `M0 0q4 14 0 ${random.getNumber(20, 50)}`,
                random.getElement(['#2f1f20', '#8f6b54']),
                3
            )
        ),
        drawAt(
            150,
            146,
            drawBird({
                back: '#7f9cc2',
                breast: getGradient('#ffd9a8', '#e8873c'),
                wing: '#52709f',
                cheek: '#ffffff',
                beak: '#262a38',
                beakLength: 28,
                iris: '#10101c',
            }),
            1.2,
            96
        ),
        drawStroke('M410 14Q360 20 320 50', '#54382c', 3),
        [-150, -60, 170].map((degrees, index) =>
            drawAt(322 + index * 30, 48 - index * 15, drawLeaf('#d8502a'), 0.8, degrees)
        ),
    ],
};

export const satinBowerbird: Picture = {
    width: 400,
    height: 300,
    draw: () => [
        drawBackground(getGradient('#f7f0c8', '#b5d694', '#b5d694')),
        drawBokeh(12, '#ffffff'),
        drawRepeated(14, (index, random) =>
            drawAt(
                index * 31,
                -8,
                drawLeaf(random.getElement(['#3f8f5b', '#6fb068'])),
                random.getNumber(0.8, 1.4),
                random.getNumber(150, 210)
            )
        ),
        drawEllipse(200, 290, 290, 70, getGradient('#e8c47a', '#b8864a')),
        drawRepeated(60, (index, random) => {
            const side = index % 2 === 0 ? 1 : -1;
            const x = 312 + side * random.getNumber(16, 46);
            return drawStroke(
                `M${x} 246q${side * 26}-70 ${-side * random.getNumber(0, 18)} ${-random.getNumber(110, 150)}`,
                random.getElement(['#8a5a34', '#b8864a', '#63402a']),
                2
            );
        }),
        drawScattered(24, [20, 254, 360, 38], (random) =>
            drawEllipse(
                0,
                0,
                random.getNumber(4, 9),
                4,
                random.getElement(['#112fed', '#2f8cf5', '#5fc0ff'])
            )
        ),
        drawAt(
            130,
            250,
            [
                drawCircle(78, -101, 9, '#1f5cff'),
                drawBird({
                    back: getGradient('#3038a8', '#141850'),
                    breast: getGradient('#262c8a', '#10143f'),
                    wing: getGradient('#4650d0', '#141850'),
                    cheek: '#2a3096',
                    beak: '#ece6b0',
                    beakLength: 22,
                    iris: '#b48cff',
                }),
            ],
            1.2
        ),
    ],
};
