import { readFileSync } from 'node:fs';

import sharp from 'sharp';

const MARK_SVG = readFileSync('assets/source/mark.svg', 'utf8');
const MARK_SIZE = 1024;
/** Keeps the mark inside the circle that no Android launcher mask cuts. */
const ADAPTIVE_SCALE = 0.66;

/** The fill colour of each class in mark.svg. */
type Palette = Record<'sheet' | 'fold' | 'heading' | 'line' | 'bell', string>;

const LIGHT_SHEET: Palette = {
  sheet: '#F5F2EC',
  fold: '#CAC5BB',
  heading: '#1D1B18',
  line: '#CAC5BB',
  bell: '#E39A1E',
};
const DARK_SHEET: Palette = {
  sheet: '#1D1B18',
  fold: '#6B665E',
  heading: '#F5F2EC',
  line: '#6B665E',
  bell: '#E39A1E',
};
const GRAYSCALE: Palette = {
  sheet: '#C4C4C4',
  fold: '#7A7A7A',
  heading: '#000000',
  line: '#6A6A6A',
  bell: '#FFFFFF',
};
const LUMINANCE_MASK: Palette = {
  sheet: '#FFFFFF',
  fold: '#808080',
  heading: '#000000',
  line: '#000000',
  bell: '#FFFFFF',
};

interface IconVariant {
  fileName: string;
  palette: Palette;
  scale?: number;
  size?: number;
  /** The default is transparent. */
  background?: string;
  /** Android draws only the alpha channel of a themed or notification icon. */
  isAlphaOnly?: boolean;
}

const VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', palette: LIGHT_SHEET, background: '#1D1B18' },
  { fileName: 'icon-dark.png', palette: LIGHT_SHEET },
  { fileName: 'icon-tinted.png', palette: GRAYSCALE, background: '#000000' },
  { fileName: 'adaptive-icon.png', palette: LIGHT_SHEET, scale: ADAPTIVE_SCALE },
  {
    fileName: 'adaptive-icon-monochrome.png',
    palette: LUMINANCE_MASK,
    scale: ADAPTIVE_SCALE,
    isAlphaOnly: true,
  },
  {
    fileName: 'notification-icon.png',
    palette: LUMINANCE_MASK,
    scale: 1.3,
    size: 96,
    isAlphaOnly: true,
  },
  { fileName: 'splash.png', palette: DARK_SHEET },
  { fileName: 'splash-dark.png', palette: LIGHT_SHEET },
];

function buildSvg({ palette, scale = 1, size = MARK_SIZE, isAlphaOnly }: IconVariant): string {
  const rules = Object.entries(palette).map(([name, color]) => `.${name}{fill:${color}}`);
  const markSize = size * scale;
  const offset = (size - markSize) / 2;
  const mark = MARK_SVG.replace(
    '<svg ',
    `<svg x="${offset}" y="${offset}" width="${markSize}" height="${markSize}" `,
  );
  const content = isAlphaOnly
    ? `<mask id="mark">${mark}</mask><rect width="100%" height="100%" fill="#fff" mask="url(#mark)"/>`
    : mark;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <style>${rules.join('')}</style>${content}
  </svg>`;
}

async function renderIcons(): Promise<void> {
  for (const variant of VARIANTS) {
    const { background, fileName } = variant;
    // The App Store refuses an icon that has an alpha channel, and `flatten` removes it.
    await sharp(Buffer.from(buildSvg(variant)))
      .flatten(background ? { background } : false)
      .png({ compressionLevel: 9 })
      .toFile(`assets/${fileName}`);
  }
}

void renderIcons();
