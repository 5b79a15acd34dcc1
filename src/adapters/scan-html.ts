import type { Size } from '../domain/size';

export interface InlineImage extends Size {
  jpegBase64: string;
}

/** The width of A4, in points. */
const SHORT_EDGE = 595;

/** The largest page edge that PDF readers accept, in points. */
const MAX_LONG_EDGE = 14_400;

/** Content as tall as the page overflows by a rounding error, which adds a blank page. */
const MAX_HEIGHT_FRACTION = 0.99;

/**
 * Returns the page size in points. expo-print gives every page the same size, so the page takes
 * the median shape of `images`: a scan of receipts gets long pages, not A4 with wide margins.
 */
export function choosePageSize(images: Size[]): Size {
  const aspectRatios = images.map(({ width, height }) => height / width).sort((a, b) => a - b);
  const lowerMedian = aspectRatios[Math.floor((aspectRatios.length - 1) / 2)];
  const upperMedian = aspectRatios[Math.floor(aspectRatios.length / 2)];
  if (!lowerMedian || !upperMedian) throw new Error('images is empty');

  // With an even count, any shape between the two medians will do: take the one nearest to A4.
  const aspectRatio = Math.min(Math.max(Math.SQRT2, lowerMedian), upperMedian);
  const longEdge = Math.round(SHORT_EDGE * Math.max(aspectRatio, 1 / aspectRatio));
  const cappedLongEdge = Math.min(longEdge, MAX_LONG_EDGE);
  return aspectRatio >= 1
    ? { width: SHORT_EDGE, height: cappedLongEdge }
    : { width: cappedLongEdge, height: SHORT_EDGE };
}

function formatPercent(fraction: number): string {
  return `${(fraction * 100).toFixed(3)}%`;
}

/**
 * Every length is a percentage of the page's width. WebKit prints 1.25 CSS pixels to the point
 * and Chromium 1.33, and WebKit's `vh` is not the page's height.
 */
function buildPageHtml(image: InlineImage, pageSize: Size): string {
  const maxHeight = (pageSize.height / pageSize.width) * MAX_HEIGHT_FRACTION;
  const aspectRatio = image.height / image.width;
  const width = Math.min(1, maxHeight / aspectRatio);
  const paddingTop = Math.max(0, (maxHeight - width * aspectRatio) / 2);
  return (
    `<div style="padding-top:${formatPercent(paddingTop)}">` +
    `<img style="width:${formatPercent(width)}" src="data:image/jpeg;base64,${image.jpegBase64}">` +
    '</div>'
  );
}

/** A break before each later page, since a break after the last one adds a blank page on iOS. */
const STYLE_SHEET = `
  @page { margin: 0; }
  body { margin: 0; }
  div { break-inside: avoid; }
  div + div { break-before: page; }
  img { display: block; margin: 0 auto; }
`;

/** Returns a document with one centred image a page. The web views cannot load local files. */
export function buildScanHtml(images: InlineImage[], pageSize: Size): string {
  const pages = images.map((image) => buildPageHtml(image, pageSize)).join('');
  return `<!DOCTYPE html><html><head><style>${STYLE_SHEET}</style></head><body>${pages}</body></html>`;
}
