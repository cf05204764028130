export function clamp(value: number, minimum = 0, maximum = 1): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

export function lerp(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns 0 at `start` and 1 at `end`, with zero slope at both. `start` may exceed `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = clamp((value - start) / (end - start));
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns 1 at `center`, falling smoothly to 0 at a distance of `radius`. */
export function getBump(center: number, radius: number, value: number): number {
  return smoothstep(radius, 0, Math.abs(value - center));
}

/** Equivalent to `Math.hypot`, which V8 does not inline. */
export function getLength(x: number, y: number, z = 0): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Evaluates the Catmull-Rom spline through evenly spaced `knots` at `fraction`, which is clamped to [0, 1]. */
export function sampleSpline(knots: readonly number[], fraction: number): number {
  const last = knots.length - 1;
  const position = clamp(fraction) * last;
  const index = Math.min(Math.floor(position), last - 1);
  const segmentFraction = position - index;
  const chord = knots[index + 1] - knots[index];
  const startSlope = index > 0 ? (knots[index + 1] - knots[index - 1]) / 2 : chord;
  const endSlope = index + 1 < last ? (knots[index + 2] - knots[index]) / 2 : chord;
  return (
    knots[index] +
    segmentFraction * chord +
    segmentFraction *
      (1 - segmentFraction) *
      ((1 - segmentFraction) * (startSlope - chord) - segmentFraction * (endSlope - chord))
  );
}
