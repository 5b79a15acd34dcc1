export type CanvasContext = OffscreenCanvasRenderingContext2D;

/** Returns the JPEG of what `draw` paints on a white canvas. */
export async function drawJpeg(
  { width, height, quality = 0.85 }: { width: number; height: number; quality?: number },
  draw: (context: CanvasContext) => void,
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for a canvas of ${width} × ${height}`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  draw(context);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}
