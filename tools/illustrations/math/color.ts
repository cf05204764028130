/** Gamma-encoded channels in [0, 1]. */
export interface Color {
  red: number;
  green: number;
  blue: number;
}

export function parseColor(hex: string): Color {
  const value = parseInt(hex.slice(1), 16);
  return { red: (value >> 16) / 255, green: ((value >> 8) & 255) / 255, blue: (value & 255) / 255 };
}

/** Moves `target` toward `source` by `amount`, in place. */
export function blendColor(target: Color, source: Color, amount: number): void {
  target.red += (source.red - target.red) * amount;
  target.green += (source.green - target.green) * amount;
  target.blue += (source.blue - target.blue) * amount;
}

export function scaleColor(target: Color, factor: number): void {
  target.red *= factor;
  target.green *= factor;
  target.blue *= factor;
}
