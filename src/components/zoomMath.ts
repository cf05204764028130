// The worklets here run on the UI thread. A worklet captures only functions that are defined above it.

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

interface ZoomLayout {
  viewport: Size;
  /** The unscaled size of the content, which is centred in `viewport`. */
  content: Size;
}

/** `x` and `y` are the offset of the content's centre from the viewport's centre. */
export type ZoomTransform = { x: number; y: number; scale: number };

export const IDENTITY_TRANSFORM: ZoomTransform = { x: 0, y: 0, scale: 1 };

export function fitContent(viewport: Size, aspectRatio: number): Size {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

function clampOffset(offset: number, scaledLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (scaledLength - viewportLength) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Moves the content, stopping where its edge meets the viewport's. */
export function panTransform(
  current: ZoomTransform,
  changeX: number,
  changeY: number,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const { viewport, content } = layout;
  return {
    x: clampOffset(current.x + changeX, content.width * current.scale, viewport.width),
    y: clampOffset(current.y + changeY, content.height * current.scale, viewport.height),
    scale: current.scale,
  };
}

/** Scales the content about `focalPoint`, which is measured from the viewport's top left corner. */
export function zoomTransform(
  current: ZoomTransform,
  scaleChange: number,
  focalPoint: Point,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, current.scale * scaleChange));
  const growth = scale / current.scale - 1;
  const changeX = (current.x + layout.viewport.width / 2 - focalPoint.x) * growth;
  const changeY = (current.y + layout.viewport.height / 2 - focalPoint.y) * growth;
  return panTransform({ x: current.x, y: current.y, scale }, changeX, changeY, layout);
}

export function getDoubleTapTransform(current: ZoomTransform, tapPoint: Point, layout: ZoomLayout): ZoomTransform {
  'worklet';
  return current.scale > 1 ? IDENTITY_TRANSFORM : zoomTransform(current, DOUBLE_TAP_SCALE, tapPoint, layout);
}
