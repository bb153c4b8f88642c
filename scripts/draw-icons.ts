import { join } from 'node:path';

import {
  circle,
  type Drawing,
  fillOf,
  GLYPH_GRID,
  OUTLINE,
  type Shape,
} from '../lib/glyphs/drawing';
import { launchChromium } from './browser/chromium';

const IMAGES_FOLDER = join(__dirname, '..', 'assets', 'images');
const CENTRE = GLYPH_GRID / 2;

/** Finer than a glyph's line, which would close up the thirteen dots. */
const STAR_STROKE = 1.3;

/** app.json gives the adaptive icon the same ground. */
const NIGHT_SKY = '<rect width="100%" height="100%" fill="#14110F"/>';

/** A drawing, painted once at each of its angles round the centre. */
interface Layer {
  drawing: Drawing;
  angles: readonly number[];
}

function evenAngles(count: number, first = 0): number[] {
  return Array.from({ length: count }, (_, step) => first + (360 * step) / count);
}

const ARM: Shape = { pigment: 'ochre', d: 'M50 1C54 13 59 24 67 33L50 50L33 33C41 24 46 13 50 1Z' };
const ARM_INLAY: Shape = { pigment: 'red', d: 'M50 15C52 21 54 26 58 32H42C46 26 48 21 50 15Z' };
const JEWEL: Drawing = [
  { pigment: 'red', d: 'M44 30V20H46.5V13H53.5V20H56V30Z' },
  { pigment: 'bone', d: circle(CENTRE, 10, 5) },
  { pigment: 'turquoise', d: circle(CENTRE, 10, 2.1) },
];
const STAR_EYE: Drawing = [
  { pigment: 'red', d: circle(CENTRE, CENTRE, 14) },
  { pigment: 'bone', d: 'M36 50C43 40 57 40 64 50C57 60 43 60 36 50Z' },
  { pigment: 'soot', d: circle(CENTRE, 48.5, 4.6) },
];

/** Citlali means star: the codices' star eye, ringed by the thirteen numbers, with four arms. */
const STAR: readonly Layer[] = [
  { drawing: JEWEL, angles: evenAngles(4, 45) },
  { drawing: [ARM, ARM_INLAY], angles: evenAngles(4) },
  { drawing: [{ pigment: 'turquoise', d: circle(CENTRE, CENTRE, 23.5) }], angles: [0] },
  { drawing: [{ pigment: 'bone', d: circle(CENTRE, 31.2, 2.5) }], angles: evenAngles(13) },
  { drawing: STAR_EYE, angles: [0] },
];

function paintedStar(): string {
  const paths = STAR.flatMap(({ drawing, angles }) =>
    angles.flatMap((angle) =>
      drawing.map(
        (shape) =>
          `<path d="${shape.d}" fill="${fillOf(shape)}" transform="rotate(${angle} ${CENTRE} ${CENTRE})"/>`,
      ),
    ),
  );
  return `<g stroke="${OUTLINE}" stroke-width="${STAR_STROKE}" stroke-linejoin="round">${paths.join('')}</g>`;
}

/** Android reads only the alpha of some icons, so here the eye is cut out of plain white arms. */
function stencilledStar(): string {
  const arms =
    'M50 1Q57 21 68 32Q79 43 99 50Q79 57 68 68Q57 79 50 99Q43 79 32 68Q21 57 1 50Q21 43 32 32Q43 21 50 1Z';
  const eye = 'M27 50C38 33 62 33 73 50C62 67 38 67 27 50Z';
  const pupil = circle(CENTRE, CENTRE, 7.5);
  return `<path d="${arms}${eye}${pupil}" fill="white" fill-rule="evenodd"/>`;
}

/** `span` is the share of the picture's width that the art takes. */
function centred(art: string, span: number): string {
  const margin = CENTRE * (1 - span);
  return `<g transform="translate(${margin} ${margin}) scale(${span})">${art}</g>`;
}

/** Android may crop an adaptive icon to a circle of 66 dp in its 108. */
const ADAPTIVE_SPAN = 0.59;

const PICTURES = [
  { file: 'icon.png', side: 1024, art: NIGHT_SKY + centred(paintedStar(), 0.9) },
  { file: 'adaptive-icon.png', side: 1024, art: centred(paintedStar(), ADAPTIVE_SPAN) },
  {
    file: 'adaptive-icon-monochrome.png',
    side: 1024,
    art: centred(stencilledStar(), ADAPTIVE_SPAN),
  },
  { file: 'splash-icon.png', side: 1024, art: centred(paintedStar(), 0.96) },
  { file: 'notification-icon.png', side: 96, art: stencilledStar() },
];

async function drawIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const { file, side, art } of PICTURES) {
      await page.setViewportSize({ width: side, height: side });
      await page.setContent(
        `<svg style="position: fixed; inset: 0" viewBox="0 0 ${GLYPH_GRID} ${GLYPH_GRID}">${art}</svg>`,
      );
      await page.screenshot({ path: join(IMAGES_FOLDER, file), omitBackground: true });
      console.log(`Drew ${file}`);
    }
  } finally {
    await browser.close();
  }
}

drawIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
