import { type CanvasContext, drawJpeg } from './canvas';

const INK_COLOR = '#24221f';
const MUTED_COLOR = '#77726a';

const CLAUSES = [
  [
    'Scope',
    'This document covers the goods and services listed above, from the date',
    'of issue. Keep it with the proof of payment for as long as it applies.',
  ],
  [
    'Term',
    'The agreed term starts on the date of issue and runs for the period shown,',
    'unless either party ends it with the notice that the terms require.',
  ],
  [
    'Claims',
    'Report a defect or a loss in writing as soon as it is found, and quote the',
    'reference number. Statutory rights are not affected.',
  ],
  [
    'Payment',
    'All amounts include value added tax and are due within fourteen days of',
    'the invoice date, without deduction.',
  ],
] as const;

const LINE_ITEMS = [
  ['Goods and services as ordered', '590.00'],
  ['Delivery and installation', '39.00'],
  ['Recycling of packaging', '20.00'],
] as const;

export const PAPER_PAGE_SIZE = { width: 1240, height: 1754 };

interface Letter {
  issuer: string;
  title: string;
  pageCount: number;
}

/** Draws the A4 pages of a letter as a scanner would deliver them. */
export function drawPaperPages(letter: Letter): Promise<Uint8Array[]> {
  return Promise.all(
    Array.from({ length: letter.pageCount }, (_, index) => drawPaperPage(letter, index + 1)),
  );
}

function drawPaperPage(letter: Letter, pageNumber: number): Promise<Uint8Array> {
  return drawJpeg(PAPER_PAGE_SIZE, (context) => {
    const shading = context.createLinearGradient(0, 0, 1240, 1754);
    shading.addColorStop(0, '#fffefb');
    shading.addColorStop(1, '#f3f0e9');
    drawRectangle(context, shading, 0, 0, 1240, 1754);

    drawRectangle(context, '#2f5bb7', 120, 116, 16, 56);
    drawText(context, letter.issuer, 156, 160, 'bold 42px');
    drawText(context, 'Reference 2025-004417', 1120, 158, '26px', MUTED_COLOR, 'right');
    drawRectangle(context, '#cfcabf', 120, 210, 1000, 2);

    const isFirstPage = pageNumber === 1;
    const heading = isFirstPage ? letter.title : `Terms, part ${pageNumber - 1}`;
    drawText(context, heading, 120, 350, 'bold 72px');
    if (isFirstPage) drawLineItems(context);
    drawClauses(context, isFirstPage ? 880 : 470);

    const footer = `Page ${pageNumber} of ${letter.pageCount}`;
    drawText(context, footer, 620, 1660, '26px', MUTED_COLOR, 'center');
  });
}

/** Draws a photo of an appliance's rating plate. */
export function drawLabelPhoto(brand: string, serialNumber: string): Promise<Uint8Array> {
  return drawJpeg({ width: 1200, height: 1600 }, (context) => {
    const steel = context.createLinearGradient(0, 0, 1200, 1600);
    steel.addColorStop(0, '#d3d9df');
    steel.addColorStop(1, '#76838f');
    drawRectangle(context, steel, 0, 0, 1200, 1600);

    context.translate(150, 510);
    context.rotate(-0.04);
    drawRectangle(context, '#00000030', 8, 12, 880, 620);
    drawRectangle(context, '#fbfaf6', 0, 0, 880, 620);
    drawText(context, brand.toUpperCase(), 60, 130, 'bold 84px');
    drawText(context, '220–240 V ~ 50 Hz   2300 W   IPX4', 60, 210, '40px', MUTED_COLOR);
    for (let index = 0; index < 54; index += 1) {
      const barWidth = 3 + ((serialNumber.charCodeAt(index % serialNumber.length) + index) % 3) * 4;
      drawRectangle(context, INK_COLOR, 60 + index * 14, 270, barWidth, 190);
    }
    drawText(context, `S/N ${serialNumber}`, 60, 550, 'bold 54px');
  });
}

function drawLineItems(context: CanvasContext): void {
  LINE_ITEMS.forEach(([description, amount], index) => {
    const y = 480 + index * 76;
    drawText(context, description, 120, y, '30px');
    drawText(context, amount, 1120, y, '30px', INK_COLOR, 'right');
    drawRectangle(context, '#ddd8cd', 120, y + 26, 1000, 2);
  });
  drawText(context, 'Total', 120, 724, 'bold 36px');
  drawText(context, 'EUR 649.00', 1120, 724, 'bold 36px', INK_COLOR, 'right');
}

function drawClauses(context: CanvasContext, top: number): void {
  CLAUSES.forEach(([heading, firstLine, secondLine], index) => {
    const y = top + index * 176;
    drawText(context, `${index + 1}. ${heading}`, 120, y, 'bold 32px');
    drawText(context, firstLine, 120, y + 50, '28px');
    drawText(context, secondLine, 120, y + 92, '28px');
  });
}

function drawRectangle(
  context: CanvasContext,
  fill: string | CanvasGradient,
  ...bounds: [x: number, y: number, width: number, height: number]
): void {
  context.fillStyle = fill;
  context.fillRect(...bounds);
}

function drawText(
  context: CanvasContext,
  text: string,
  x: number,
  y: number,
  font: string,
  color = INK_COLOR,
  alignment: CanvasTextAlign = 'left',
): void {
  context.font = `${font} Helvetica, Arial, sans-serif`;
  context.fillStyle = color;
  context.textAlign = alignment;
  context.fillText(text, x, y, 1000);
}
