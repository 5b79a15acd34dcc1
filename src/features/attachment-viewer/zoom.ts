import type { Size } from '../../domain/size';

/** Offsets are measured from the centre of the viewport. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 8;

/** Keeps the image, fitted into `viewport` and then zoomed, from leaving a gap at an edge. */
export function clampZoom({ scale, x, y }: Zoom, image: Size, viewport: Size): Zoom {
  'worklet';
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(0, (image.width * fitScale * scale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * fitScale * scale - viewport.height) / 2);
  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) };
}

/** Changes the scale while the part of the image under `focus` stays where it is. */
export function zoomAround(
  zoom: Zoom,
  requestedScale: number,
  focus: { x: number; y: number },
  viewport: Size,
): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, requestedScale));
  const ratio = scale / zoom.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return { scale, x: focusX - (focusX - zoom.x) * ratio, y: focusY - (focusY - zoom.y) * ratio };
}
