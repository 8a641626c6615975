/** Renders the app icons and the splash image from assets/logo.svg: `npm run icons`. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const BRAND_COLOR = '#112fed';

/** Android masks an adaptive icon to its central 72 of 108 units. */
function padForAdaptiveIcon(svg: string): string {
    return svg.replace('viewBox="0 0 100 100"', 'viewBox="-25 -25 150 150"');
}

/** Returns the bird in white, with the eye and the background transparent. */
function createSilhouette(birdSvg: string): string {
    return birdSvg
        .replace('#ffcc00', '#fff')
        .replace(BRAND_COLOR, '#000')
        .replace(
            /(<svg[^>]*>)(.*)<\/svg>/s,
            '$1<mask id="bird">$2</mask><rect width="100" height="100" fill="#fff" mask="url(#bird)"/></svg>'
        );
}

function loadSvg(svg: string): Sharp {
    return sharp(Buffer.from(svg));
}

async function renderIcons(): Promise<void> {
    const logoSvg = await readFile(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
    const birdSvg = logoSvg.replace(/<rect[^>]*>/, '');
    const silhouetteSvg = createSilhouette(birdSvg);
    const images = {
        'icon.png': loadSvg(birdSvg).flatten({ background: BRAND_COLOR }),
        'icon-dark.png': loadSvg(birdSvg),
        'icon-tinted.png': loadSvg(silhouetteSvg).flatten({ background: '#000' }),
        'adaptive-icon.png': loadSvg(padForAdaptiveIcon(birdSvg)),
        'adaptive-icon-monochrome.png': loadSvg(padForAdaptiveIcon(silhouetteSvg)),
        'splash-icon.png': loadSvg(logoSvg),
    };
    for (const [fileName, image] of Object.entries(images)) {
        await image.png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, fileName));
    }
}

void renderIcons();
