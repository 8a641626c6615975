import escapeXml from 'lodash/escape';
import { createRandom, type Random } from '@/dev/sample-library/random';

/** SVG markup, or a nested list of it in painting order. */
export type Shape = string | Shape[];

export interface Picture {
    width: number;
    height: number;
    draw(): Shape;
}

/** Matches the fills that `getGradient` and `getGlow` return, which carry their colors in the id. */
const GRADIENT_FILL_PATTERN = /url\(#((linear|radial)((?:-[\da-f]+)+))\)/g;

function joinShapes(shape: Shape): string {
    return typeof shape === 'string' ? shape : shape.map(joinShapes).join('');
}

/** Returns a fill that runs through the hexadecimal `colors` from top to bottom. */
export function getGradient(...colors: string[]): string {
    return `url(#linear${colors.join('').replaceAll('#', '-')})`;
}

/** Returns a fill that runs through the hexadecimal `colors` from the center outwards. */
export function getGlow(...colors: string[]): string {
    return `url(#radial${colors.join('').replaceAll('#', '-')})`;
}

function defineGradient([, id, type, colorList = '']: RegExpMatchArray): string {
    const colors = colorList.split('-').slice(1);
    const stops = colors.map(
        (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="#${color}"/>`
    );
    const direction = type === 'linear' ? ' x2="0" y2="1"' : '';
    return `<${type}Gradient id="${id}"${direction}>${stops.join('')}</${type}Gradient>`;
}

/** Returns the SVG document of `picture`, cropped to the top `cropHeight` units. */
export function createSvgDocument(
    picture: Picture,
    pixelWidth: number,
    cropHeight: number
): string {
    const body = joinShapes(picture.draw());
    const gradients = new Set([...body.matchAll(GRADIENT_FILL_PATTERN)].map(defineGradient));
    const pixelHeight = Math.round((cropHeight * pixelWidth) / picture.width);
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelWidth}" height="${pixelHeight}"
        viewBox="0 0 ${picture.width} ${cropHeight}" preserveAspectRatio="xMidYMin slice"
        font-family="Inter, Helvetica, Arial, sans-serif">
        <defs>${[...gradients].join('')}</defs>${body}</svg>`;
}

export function drawBackground(fill: string): string {
    return `<rect width="100%" height="100%" fill="${fill}"/>`;
}

export function drawRect(
    x: number,
    y: number,
    width: number,
    height: number,
    fill: string,
    radius = 0
): string {
    return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(
    x: number,
    y: number,
    radiusX: number,
    radiusY: number,
    fill: string
): string {
    return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
    return drawEllipse(x, y, radius, radius, fill);
}

export function drawRing(
    x: number,
    y: number,
    radius: number,
    color: string,
    width: number
): string {
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function drawPath(pathData: string, fill: string): string {
    return `<path d="${pathData}" fill="${fill}"/>`;
}

export function drawStroke(pathData: string, color: string, width: number): string {
    return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}"
        stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawText(
    x: number,
    y: number,
    text: string,
    size: number,
    fill: string,
    weight = 400
): string {
    return `<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight}" fill="${fill}">${escapeXml(text)}</text>`;
}

/** Moves the origin of `shape` to (`x`, `y`), then scales and rotates it about that point. */
export function drawAt(x: number, y: number, shape: Shape, scale = 1, degrees = 0): string {
    return `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${degrees})">${joinShapes(shape)}</g>`;
}

export function drawRepeated(
    count: number,
    drawOne: (index: number, random: Random) => Shape
): Shape {
    const random = createRandom(count);
    return Array.from({ length: count }, (_, index) => drawOne(index, random));
}

/** Repeats `shape` at equal angles around the origin. */
export function drawRosette(count: number, shape: Shape): Shape {
    return drawRepeated(count, (index) => drawAt(0, 0, shape, 1, (360 * index) / count));
}

/** Repeats a shape at pseudo-random points of the area [x, y, width, height]. */
export function drawScattered(
    count: number,
    [x, y, width, height]: [number, number, number, number],
    drawOne: (random: Random) => Shape
): Shape {
    return drawRepeated(count, (_, random) =>
        drawAt(x + random.getNumber(0, width), y + random.getNumber(0, height), drawOne(random))
    );
}

export function drawHalo(x: number, y: number, radius: number, color: string): string {
    return drawCircle(x, y, radius, getGlow(`${color}cc`, `${color}40`, `${color}00`));
}

export function drawRoundShadow(x: number, y: number, radius: number): string {
    const fill = getGlow('#00000055', '#00000055', '#00000055', '#00000044', '#00000000');
    return drawCircle(x + radius * 0.07, y + radius * 0.11, radius * 1.16, fill);
}
