import { createRandom } from '@/dev/sample-library/random';
import {
    drawAt,
    drawCircle,
    drawHalo,
    drawPath,
    drawRect,
    drawRepeated,
    drawScattered,
    drawStroke,
    type Shape,
} from './svg';

/** Draws a skyline around `y` across a picture 400 units wide, filled down to `bottom`. */
export function drawRidge(y: number, amplitude: number, bottom: number, fill: string): Shape {
    const random = createRandom(y);
    const phase = random.getNumber(0, 6);
    const points = Array.from({ length: 41 }, (_, index) => {
        const wave = Math.sin(index / 4.5 + phase) + 0.5 * Math.sin(index / 1.7 + 2 * phase);
        return `L${index * 10} ${y + amplitude * (wave + random.getNumber(-0.14, 0.14))}`;
    });
    return drawPath(`M0 ${bottom}${points.join('')}V${bottom}Z`, fill);
}

/** Draws a snow-capped peak with its summit at the origin. */
export function drawPeak(litColor: string, shadedColor: string, snowColor: string): Shape {
    return [
        drawPath(
            'M0 0L-26 34L-40 40L-74 92L-92 100L-150 180H150L92 96L70 84L38 36L24 30Z',
            litColor
        ),
        drawPath(
            'M0 0L-26 34L-40 40L-56 64L-34 54L-28 74L-12 52L4 70L18 50L34 66L38 54L54 60L38 36L24 30Z',
            snowColor
        ),
        drawPath('M0 0L8 36L-4 62L18 100L4 134L30 180H150L92 96L70 84L38 36L24 30Z', shadedColor),
    ];
}

/** Draws a conifer 100 units tall that stands on the origin. */
export function drawPine(color: string): Shape {
    return [
        drawPath('M0-100L13-70H7L20-42H11L27-10H3V0H-3V-10H-27L-11-42H-20L-7-70H-13Z', color),
        drawPath('M0-100L13-70H7L20-42H11L27-10H0Z', '#00000022'),
    ];
}

export function drawForest(count: number, y: number, scale: number, colors: string[]): Shape {
    return drawRepeated(count, (index, random) => {
        const x = (400 * (index + random.getNumber(0, 1))) / count;
        const pine = drawPine(random.getElement(colors));
        return drawAt(x, y + random.getNumber(0, 5), pine, scale * random.getNumber(0.65, 1.2));
    });
}

export function drawCloud(x: number, y: number, scale: number, color: string): Shape {
    const outline = 'M-50 0a13 13 0 0 1 16-13a22 22 0 0 1 42-8a17 17 0 0 1 28 9a12 12 0 0 1 16 12Z';
    return drawAt(x, y, drawPath(outline, color), scale);
}

export function drawSun(x: number, y: number, radius: number, color: string): Shape {
    return [drawHalo(x, y, radius * 3.6, color), drawCircle(x, y, radius, color)];
}

export function drawStars(count: number, height: number): Shape {
    return drawScattered(count, [0, 0, 400, height], (random) =>
        drawCircle(0, 0, random.getNumber(0.3, 1.3), random.getElement(['#fff', '#ffffff88']))
    );
}

export function drawRipples(
    count: number,
    area: [number, number, number, number],
    color: string
): Shape {
    return drawScattered(count, area, (random) => {
        const length = random.getNumber(8, 44);
        return drawRect(-length / 2, 0, length, 1.6, color, 0.8);
    });
}

export function drawGulls(x: number, y: number, color: string): Shape {
    const gull = drawStroke('M-9-2q5-4 9 2q4-6 9-2', color, 1.5);
    return [
        drawAt(x, y, gull),
        drawAt(x + 24, y - 14, gull, 0.75, -10),
        drawAt(x + 38, y + 6, gull, 0.6),
    ];
}

/** Draws a leaf 60 units long that points up from the origin. */
export function drawLeaf(color: string): Shape {
    return [
        drawPath('M0 0C-22-14-18-42 0-60C18-42 22-14 0 0Z', color),
        drawPath('M0 0V-60C18-42 22-14 0 0Z', '#00000020'),
    ];
}

/** Draws a cabin with lit windows that stands on the origin. */
export function drawCabin(wallColor: string): Shape {
    return [
        drawRect(14, -44, 6, 14, '#3a2a35'),
        drawPath('M-30 0V-22L-14-38L2-22H34V0Z', wallColor),
        drawRect(2, -22, 32, 22, '#00000030'),
        drawPath('M-34-20L-14-41H22L39-20H3L-14-37L-30-20Z', '#33293f'),
        [-19, 8, 21].map((x) => drawRect(x, -16, 8, 9, '#ffe08a', 1)),
    ];
}
