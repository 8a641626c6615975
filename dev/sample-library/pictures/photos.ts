import { getCyclicElement } from '@/dev/sample-library/random';
import { drawCloud, drawGulls, drawRidge, drawRipples, drawSun } from './nature';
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
    drawScattered,
    drawStroke,
    drawText,
    getGradient,
    type Picture,
    type Shape,
} from './svg';

const FACADE_COLORS = ['#f7a8a0', '#fff1dc', '#ffd166', '#8ecbd6', '#fff8ee', '#f4b183'];

/** Draws a house 80 units wide whose eaves start at the origin. */
function drawHouse(color: string, floorCount: number): Shape {
    return [
        drawRect(0, 0, 80, floorCount * 44 + 30, color),
        drawRect(70, 0, 10, floorCount * 44 + 30, '#5a2a3a18'),
        drawPath('M-4 2L10-20H70L84 2Z', getGradient('#ea6a3c', '#c2452c')),
        drawRepeated(floorCount * 2, (index) =>
            drawAt(13 + (index % 2) * 32, 14 + Math.floor(index / 2) * 44, [
                drawRect(-2, -2, 20, 30, '#ffffffcc', 2),
                drawRect(0, 0, 16, 26, '#2f5578', 1.5),
                drawStroke('M8 0V26M-3 19H19M-3 27H19', '#ffffff99', 1),
            ])
        ),
    ];
}

function drawBalloon(color: string, stripeColor: string): Shape {
    return [
        drawStroke('M-12 70L-7 88M12 70L7 88', '#4a2c3a', 1),
        drawRect(-8, 87, 16, 12, '#6b3f34', 2),
        drawPath('M-12 72C-30 46-56 26-56-6a56 56 0 0 1 112 0C56 26 30 46 12 72Z', color),
        drawPath('M-8 72C-44 10-50-58 0-62C50-58 44 10 8 72Z', stripeColor),
        drawPath('M-3 72C-16 10-20-58 0-62C20-58 16 10 3 72Z', color),
        drawPath('M14-60A56 56 0 0 1 56-6C56 26 30 46 12 72H4C40 20 46-30 14-60Z', '#3a145028'),
    ];
}

export const yellowTram: Picture = {
    width: 400,
    height: 520,
    draw: () => [
        drawBackground(getGradient('#3f9be8', '#cdeaf8', '#cdeaf8')),
        drawCloud(214, 70, 0.9, '#ffffff'),
        drawAt(124, 190, drawHouse('#fff1dc', 5)),
        drawAt(204, 164, drawHouse('#f4b183', 6)),
        drawAt(-14, 76, drawHouse('#f28f8a', 4), 1.7),
        drawAt(284, 96, drawHouse('#62b6cb', 4), 1.7),
        drawRect(0, 420, 400, 100, getGradient('#a99fa8', '#655f78')),
        drawScattered(110, [0, 424, 400, 96], () => drawRect(0, 0, 12, 4, '#ffffff22', 2)),
        drawStroke('M160 430L112 520M240 430L288 520', '#e9e2e6', 4),
        drawStroke('M0 120Q200 160 400 110M200 216L222 138', '#2b2a44', 2),
        drawEllipse(200, 462, 104, 13, '#1f1a3866'),
        drawRect(136, 432, 128, 28, '#2b2a3c', 6),
        drawRect(118, 232, 164, 130, '#fffaf0', 22),
        drawPath('M112 248Q114 214 200 212Q286 214 288 248Z', '#e4dfe0'),
        drawRect(174, 200, 52, 30, '#2b2a3c', 5),
        drawText(187, 224, '28', 24, '#ffe27a', 700),
        [
            drawRect(128, 260, 34, 78, '#2c5878', 7),
            drawRect(168, 260, 64, 78, '#35688c', 7),
            drawRect(238, 260, 34, 78, '#2c5878', 7),
        ],
        drawPath('M176 338L212 260H226L190 338Z', '#ffffff28'),
        drawPath('M116 348H284V424q0 16-16 16H132q-16 0-16-16Z', getGradient('#ffd21f', '#f5a700')),
        drawStroke('M118 358H282M165 358V438M235 358V438', '#b8740055', 2),
        drawCircle(200, 394, 14, '#fffbe6'),
        drawRing(200, 394, 14, '#6b5a3c', 3),
        [140, 260].map((x) => drawCircle(x, 412, 6, '#e2452f')),
    ],
};

export const rooftops: Picture = {
    width: 400,
    height: 520,
    draw: () => [
        drawBackground(getGradient('#6db7ee', '#ffe6c8', '#ffe6c8')),
        drawCloud(90, 70, 1.1, '#ffffffdd'),
        drawGulls(270, 70, '#35507a'),
        drawRect(0, 160, 400, 200, getGradient('#58b2d8', '#1d6fb0')),
        drawRipples(30, [0, 166, 400, 70], '#ffffff66'),
        drawPath('M246 190a40 44 0 0 1 80 0v90h-80ZM280 150v-22l6-12l6 12v22Z', '#fffaf0'),
        drawPath('M296 148a40 44 0 0 1 30 42v90h-24V190q2-24-6-42Z', '#5a4a7a22'),
        drawRepeated(4, (rowIndex) =>
            drawRepeated(9 - rowIndex, (index, random) => {
                const scale = 0.62 + rowIndex * 0.17;
                const house = drawHouse(getCyclicElement(FACADE_COLORS, index + rowIndex * 2), 3);
                const y = 226 + rowIndex * 68 + random.getNumber(0, 34);
                return drawAt(index * 80 * scale - 20, y, house, scale);
            })
        ),
    ],
};

export const blueTiles: Picture = {
    width: 400,
    height: 520,
    draw: () =>
        drawRepeated(12, (index) =>
            drawAt(66.7 + (index % 3) * 133.3, 60 + Math.floor(index / 3) * 133.3, [
                drawRect(-67, -67, 134, 134, '#d9d4c4'),
                drawRect(-66, -66, 132, 132, '#fbf8ee', 3),
                drawRosette(4, [
                    drawPath('M-66-66h36a36 36 0 0 1-36 36Z', '#1b459c'),
                    drawPath('M-66-66h17a17 17 0 0 1-17 17Z', '#f5b82e'),
                    drawStroke('M-22-64A44 44 0 0 1-64-22', '#6f9fdc', 3),
                    drawPath('M0-10C-24-26-12-44 0-60C12-44 24-26 0-10Z', '#1b459c'),
                    drawEllipse(0, -33, 4, 10, '#fbf8ee'),
                    drawPath('M8-8Q10-30 28-28Q30-10 8-8Z', '#6f9fdc'),
                ]),
                drawCircle(0, 0, 9, '#f5b82e'),
            ])
        ),
};

export const sunsetSail: Picture = {
    width: 400,
    height: 520,
    draw: () => [
        drawBackground(getGradient('#6a4aa8', '#f5708a', '#ffc46e', '#ffc46e')),
        drawSun(140, 290, 44, '#fff2c0'),
        drawCloud(310, 130, 1.2, '#ffb8a877'),
        drawRidge(308, 6, 330, '#b8507a'),
        drawStroke(
            'M0 286H400M70 320V196M330 320V196M0 270Q50 246 70 198Q200 360 330 198Q350 246 400 270',
            '#8f2a4a',
            4
        ),
        drawRect(0, 320, 400, 200, getGradient('#f59a6e', '#a04a8a', '#3a2f78')),
        drawRipples(70, [104, 324, 72, 170], '#ffe9b0bb'),
        drawPath(
            'M268 290V424H196Q250 360 268 290ZM274 312Q310 370 322 424H274Z',
            getGradient('#fff6e8', '#ffcdb0')
        ),
        drawPath('M192 430H332L312 452H212ZM269 284h3v148h-3Z', '#2a1f55'),
        drawRipples(14, [220, 456, 80, 36], '#2a1f5588'),
    ],
};

export const poppyMeadow: Picture = {
    width: 400,
    height: 520,
    draw: () => [
        drawBackground(getGradient('#ffe9b0', '#f7d774', '#7fae4a', '#1f5a3c')),
        drawHalo(300, 70, 230, '#fffdf0'),
        drawScattered(40, [0, 170, 400, 130], (random) =>
            drawHalo(0, 0, random.getNumber(8, 20), random.getElement(['#ff6a4a', '#fff6d0']))
        ),
        drawRepeated(150, (_, random) =>
            drawStroke(
                `M${random.getNumber(0, 400)} 520q0-120 ${random.getNumber(-40, 40)} ${-random.getNumber(120, 270)}`,
                random.getElement(['#2f7040', '#6fa648', '#a9c95a99']),
                2
            )
        ),
        drawScattered(17, [0, 300, 400, 200], () => [
            drawRosette(9, drawEllipse(0, -7, 2.4, 5, '#fffdf2')),
            drawCircle(0, 0, 3.4, '#ffc21f'),
        ]),
        [
            { x: 310, y: 250, scale: 0.8 },
            { x: 60, y: 330, scale: 0.7 },
            { x: 160, y: 210, scale: 1.35 },
            { x: 262, y: 392, scale: 1.1 },
            { x: 110, y: 450, scale: 0.75 },
        ].map(({ x, y, scale }) => [
            drawStroke(`M${x} ${y}q-18 140 6 320`, '#245c34', 4 * scale),
            drawAt(
                x,
                y,
                [
                    drawRosette(
                        5,
                        drawPath(
                            'M0 0C-44-20-30-50 0-46C30-50 44-20 0 0Z',
                            getGradient('#ff5a36', '#c2141f')
                        )
                    ),
                    drawRosette(14, drawCircle(0, -14, 1.6, '#2a1420')),
                    drawCircle(0, 0, 10, '#2a1420'),
                    drawCircle(0, 0, 5, '#a9c46a'),
                ],
                scale,
                x
            ),
        ]),
    ],
};

export const balloons: Picture = {
    width: 400,
    height: 460,
    draw: () => [
        drawBackground(getGradient('#5fb0d8', '#c9e0e0', '#ffd2a0', '#ffb48a')),
        drawSun(320, 346, 22, '#fff6d8'),
        drawRidge(356, 10, 460, getGradient('#d88a8a', '#f2b090')),
        drawRidge(394, 13, 460, getGradient('#a85a72', '#d07f78')),
        drawRidge(437, 12, 460, '#63365c'),
        drawAt(60, 300, drawBalloon('#7a5ac8', '#ffe9d0'), 0.3),
        drawAt(250, 310, drawBalloon('#e8485a', '#ffe9d0'), 0.2),
        drawAt(316, 110, drawBalloon('#14919b', '#fff3dc'), 0.62),
        drawAt(150, 156, drawBalloon('#e8403a', '#ffc93d'), 1.5),
    ],
};
