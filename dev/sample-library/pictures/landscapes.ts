import {
    drawCabin,
    drawCloud,
    drawForest,
    drawGulls,
    drawPeak,
    drawPine,
    drawRidge,
    drawRipples,
    drawStars,
    drawSun,
} from './nature';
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
    drawScattered,
    drawStroke,
    getGradient,
    type Picture,
} from './svg';

export const mountainHut: Picture = {
    width: 400,
    height: 290,
    draw: () => [
        drawBackground(getGradient('#2f7fd6', '#9fd3f2', '#ffe9c7', '#ffe9c7')),
        drawSun(62, 62, 15, '#fff7dc'),
        drawCloud(330, 52, 0.8, '#ffffffdd'),
        drawAt(90, 92, drawPeak('#9fb0d8', '#5b6cb066', '#f4f6ff'), 0.85),
        drawAt(340, 84, drawPeak('#9fb0d8', '#5b6cb066', '#f4f6ff'), 0.9),
        drawAt(215, 36, drawPeak('#c9a9ae', '#3a448f99', '#ffffff'), 1.15),
        drawRidge(196, 9, 290, getGradient('#3d7f86', '#8cc2a0')),
        drawForest(34, 222, 0.27, ['#1f5f5b', '#2a7064']),
        drawPath('M0 226Q90 204 200 222T400 208V290H0Z', getGradient('#a9cf54', '#4f9a3f')),
        drawPath(
            'M276 230C220 238 270 252 190 262S120 282 110 290H170C190 272 300 262 262 244Q256 236 284 230Z',
            '#f3dfa8'
        ),
        drawAt(292, 232, drawCabin('#d8452f'), 0.85),
        drawPath('M0 250Q70 246 120 290H0Z', '#357a3c'),
        drawAt(30, 284, drawPine('#15504a'), 1.1),
        drawAt(66, 292, drawPine('#1c6153'), 0.75),
        drawScattered(46, [230, 262, 170, 28], (random) =>
            drawCircle(0, 0, 1.5, random.getElement(['#fff', '#ffd83d']))
        ),
    ],
};

export const riverPool: Picture = {
    width: 400,
    height: 300,
    draw: () => [
        drawBackground(getGradient('#e8f5c8', '#8fd0a8')),
        drawForest(20, 78, 0.7, ['#8cc79a', '#73b88f']),
        drawForest(13, 96, 0.8, ['#3c8f6f', '#2f7d66']),
        drawRect(0, 84, 400, 110, getGradient('#46666b', '#25434f')),
        drawRect(0, 176, 400, 124, getGradient('#5fe0d0', '#0a9fb0', '#086a8f')),
        drawPath(
            'M170 84H232Q240 130 242 186H160Q162 130 170 84Z',
            getGradient('#a8ecec', '#ffffff')
        ),
        drawRepeated(7, (index, random) =>
            drawStroke(`M${174 + index * 9} ${random.getNumber(88, 120)}v50`, '#6fd0dd88', 2)
        ),
        drawPath(
            'M0 60L70 68L128 80L168 84L160 130L140 186L70 200L0 226Z',
            getGradient('#c9a57e', '#75625c')
        ),
        drawPath(
            'M400 52L320 70L234 84L246 140L268 188L340 198L400 220Z',
            getGradient('#a98a70', '#574e54')
        ),
        drawPath(
            'M70 68L92 130L70 200L140 186L160 130L168 84ZM320 70L304 128L340 198L400 220V52Z',
            '#00000022'
        ),
        drawPath(
            'M0 52Q90 56 170 82Q120 98 84 88Q40 104 0 90ZM400 44Q310 58 232 82Q290 98 320 86Q360 100 400 84Z',
            '#5aa845'
        ),
        drawScattered(26, [156, 180, 92, 10], (random) =>
            drawCircle(0, 0, random.getNumber(4, 9), '#ffffffcc')
        ),
        drawRipples(36, [40, 204, 320, 90], '#d5fff866'),
        drawEllipse(236, 250, 42, 11, '#ffffff33'),
        drawStroke('M218 248q-10-22-30-10M252 248l20 3', '#f2b48c', 6),
        drawPath('M216 251q19-16 38 0Z', '#f2b48c'),
        drawCircle(235, 234, 9, '#f2b48c'),
        drawPath('M225 234a10 10 0 0 1 20 0Z', '#f0412f'),
        drawPath('M0 262q40-26 76 6q30 4 38 32H0ZM400 270q-44-14-66 30h66Z', '#23414b'),
    ],
};

export const lighthouse: Picture = {
    width: 400,
    height: 500,
    draw: () => [
        drawBackground(getGradient('#1d2466', '#8a4a9c', '#ff8f70', '#ffd79a', '#ffd79a')),
        drawStars(50, 130),
        drawSun(86, 332, 30, '#fff0b8'),
        drawCloud(70, 262, 1.1, '#ffc2a088'),
        drawCloud(350, 226, 0.9, '#ffb09a77'),
        drawRect(0, 340, 400, 160, getGradient('#e58a86', '#4a4a9a', '#1a2460')),
        drawRipples(44, [56, 344, 60, 110], '#ffe6b0cc'),
        drawRipples(30, [0, 360, 400, 140], '#ffffff30'),
        drawPath('M262 148L0 84V180Z', '#fff3b840'),
        drawHalo(262, 148, 64, '#fff3b8'),
        drawPath('M246 172H278L290 334H234Z', '#fff4ea'),
        drawPath('M244 200H280L282 232H242ZM239 266H285L287 298H237Z', '#e2383f'),
        drawPath('M266 172H278L290 334H270Z', '#2a1a5a38'),
        drawRect(249, 136, 26, 28, '#ffee9e'),
        drawPath(
            'M244 137L262 116L280 137ZM239 163h46v9h-46ZM257 334v-16a5 5 0 0 1 10 0v16Z',
            '#27204f'
        ),
        drawAt(326, 334, drawCabin('#fbe9e0'), 0.9),
        drawPath(
            'M400 328L230 330L196 350L184 396L150 428L136 472L100 500H400Z',
            getGradient('#46306a', '#151236')
        ),
        drawPath(
            'M230 330L196 350L184 396L150 428L136 472L182 440L212 400L220 360L256 332Z',
            '#b3607a88'
        ),
        drawGulls(110, 216, '#3a2560'),
    ],
};

export const desertDunes: Picture = {
    width: 400,
    height: 250,
    draw: () => [
        drawBackground(getGradient('#f7798a', '#ffc48a', '#ffe9b8')),
        drawSun(286, 84, 28, '#fff6d8'),
        drawPath('M0 132Q70 92 130 110T260 124T400 104V250H0Z', getGradient('#f3a065', '#e2704e')),
        drawPath('M0 172Q90 150 160 104Q250 164 400 160V250H0Z', getGradient('#ffb95e', '#ef7d3a')),
        drawPath(
            'M160 104Q190 140 140 166T150 250H0V172Q90 150 160 104Z',
            getGradient('#b8474f', '#7d2f55')
        ),
        drawPath(
            'M0 226Q170 226 300 178Q350 200 400 204V250H0Z',
            getGradient('#ffc56e', '#f08a3c')
        ),
        drawPath(
            'M300 178Q310 206 250 222T230 250H0V226Q170 226 300 178Z',
            getGradient('#a13c50', '#5e2450')
        ),
        drawRepeated(7, (index) =>
            drawStroke(`M${306 - index * 3} ${206 + index * 7}q40 -2 100 8`, '#d96f3366', 1)
        ),
    ],
};

export const aurora: Picture = {
    width: 400,
    height: 225,
    draw: () => [
        drawBackground(getGradient('#070b2e', '#10305c', '#1b6f7a')),
        drawStars(110, 160),
        drawRepeated(200, (index, random) => {
            const bottom = 104 + 26 * Math.sin(index / 21) - index * 0.12;
            const height = random.getNumber(70, 104);
            const fill = getGradient(
                '#b04cff00',
                '#8a5cff22',
                '#2cf5b044',
                '#6dffb888',
                '#6dffb800'
            );
            return drawRect(index * 2 - 3, bottom - height + 14, 7, height, fill);
        }),
        drawAt(70, 122, drawPeak('#274a78', '#0b1a4088', '#bfeee6'), 0.55),
        drawAt(320, 112, drawPeak('#274a78', '#0b1a4088', '#bfeee6'), 0.65),
        drawPath('M0 190Q120 168 230 186T400 180V225H0Z', getGradient('#9fdcdc', '#35619a')),
        drawHalo(300, 198, 46, '#ffb347'),
        drawPath('M276 208L300 176L328 208Z', '#ff9a2e'),
        drawPath('M291 208L300 184L309 208Z', '#fff0b0'),
        [22, 50, 378].map((x) => drawAt(x, 216, drawPine('#08183a'), x === 50 ? 0.5 : 0.75)),
    ],
};

export const nightTrain: Picture = {
    width: 400,
    height: 270,
    draw: () => [
        drawBackground(getGradient('#141a52', '#4a3f9c', '#e58aa8', '#e58aa8')),
        drawStars(70, 110),
        drawSun(316, 54, 19, '#fff3d6'),
        drawRidge(122, 15, 270, getGradient('#6a55ad', '#c583b4')),
        drawRidge(177, 13, 270, getGradient('#43398a', '#8a5fa8')),
        drawRepeated(7, (index) =>
            drawAt(
                index * 62 - 10,
                160,
                drawPath('M0 0H63V110H54V38a23 23 0 0 0-46 0V110H0Z', '#211c55')
            )
        ),
        drawPath('M318 150L400 132V160Z', '#fff0b055'),
        drawRepeated(4, (index) =>
            drawAt(index * 82 - 8, 136, [
                drawPath(index === 3 ? 'M0 0H56Q76 2 82 22H0Z' : 'M0 0H79V22H0Z', '#e8434f'),
                drawRect(0, 17, 79, 2, '#ffe9d0'),
                drawRepeated(5, (windowIndex) =>
                    drawRect(5 + windowIndex * 12.5, 5, 9, 8, '#ffe48f', 1.5)
                ),
            ])
        ),
        drawForest(24, 274, 0.52, ['#100f38', '#171547']),
    ],
};

export const autumnLake: Picture = {
    width: 400,
    height: 320,
    draw: () => [
        drawBackground(getGradient('#8fc7d8', '#ffe6c4', '#ffe6c4')),
        drawSun(110, 70, 18, '#fffbe8'),
        drawRidge(104, 16, 200, getGradient('#8fa2c4', '#f0d5c0')),
        drawRidge(141, 9, 200, getGradient('#b5786f', '#e8b08a')),
        drawForest(40, 180, 0.48, ['#e8922e', '#d2592b', '#f2bd3d', '#3d6b58']),
        drawAt(280, 186, drawCabin('#b8322c'), 0.9),
        drawRect(0, 184, 400, 136, getGradient('#c9844a', '#5fa3ad', '#1f6584')),
        drawRipples(60, [0, 188, 400, 44], '#ffd27a77'),
        drawRipples(24, [0, 236, 400, 80], '#ffffff44'),
        drawEllipse(150, 274, 66, 7, '#0d3f5c66'),
        drawPath('M142 262q0-24 11-24t11 24Z', '#ffd23d'),
        drawCircle(153, 231, 7, '#4a2c2a'),
        drawStroke('M166 240L134 284', '#f7e6c8', 2.5),
        drawPath('M84 254Q150 268 216 254Q208 274 186 274H114Q92 274 84 254Z', '#d8342c'),
    ],
};

export const ringedPlanet: Picture = {
    width: 400,
    height: 250,
    draw: () => [
        drawBackground(getGradient('#0b0a2e', '#2a1660')),
        drawHalo(60, 230, 200, '#7a2fb8'),
        drawStars(140, 250),
        drawRing(330, 54, 11, '#8fd8ff33', 6),
        drawCircle(330, 54, 10, getGradient('#d8f3ff', '#4f86d8')),
        drawAt(
            196,
            126,
            [
                drawStroke('M-132 0a132 30 0 0 1 264 0', '#c99a78', 13),
                drawCircle(
                    0,
                    0,
                    70,
                    getGradient('#ffe9b8', '#f5b56e', '#ffd99a', '#e2875a', '#f0a868', '#7a3f66')
                ),
                drawPath('M20-67A70 70 0 0 1-20 67Q70 30 20-67Z', '#2a166055'),
                drawStroke('M-132 0a132 30 0 0 0 264 0', '#f5d3a0', 13),
                drawStroke(
                    'M-150 0a150 42 0 0 0 300 0a150 42 0 0 0-92-39M-150 0a150 42 0 0 1 92-39',
                    '#f5d3a077',
                    3
                ),
            ],
            1,
            -18
        ),
    ],
};
