/**
 * The state of one pixel as it passes through the scale, pattern and lighting stages. One instance is reused for the
 * whole image. Lengths are in units of the body's greatest radius.
 */
export class SurfaceSample {
  /** Head chart coordinates. `y` is unsigned. */
  x = 0.5;
  y = 0.5;
  /** 1 on one side of the body and -1 on the other. */
  side = 1;
  /** The fraction of the length from the back of the head to the tail tip; negative on the head. */
  along = 0.5;
  /** 0 on the spine, 1 at the edge of the ventral plates, and `BELLY_MIDLINE` under the belly. */
  across = 0.5;
  /** The offsets from the pixel to the center of its scale. */
  centerOffsetX = 0.5;
  centerOffsetY = 0.5;
  centerOffsetAlong = 0.5;
  centerOffsetAcross = 0.5;

  kind: 'scale' | 'ventral' | 'shield' | 'skin' = 'scale';
  scaleId = 0;
  /** The position within the visible part of the scale, from -1 to 1: toward the tail, and toward the belly. */
  scaleU = 0.5;
  scaleV = 0.5;
  /** 0 in the middle of the scale and 1 on its outline. */
  edge = 0.5;

  /** The tilt of the normal toward the tail and toward the belly. */
  slopeAlong = 0.5;
  slopeAcross = 0.5;
  /** The fraction of the light that reaches into a crevice. */
  exposure = 0.5;
  gloss = 0.5;
  /** Light reflected by the eye's spectacle. */
  catchlight = 0.5;

  /** The gamma-encoded albedo. */
  red = 0.5;
  green = 0.5;
  blue = 0.5;
}
