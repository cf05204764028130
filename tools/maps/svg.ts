import { curveLinear, curveLinearClosed, line, type CurveFactory } from 'd3-shape';
import type { MultiPolygon } from 'polygon-clipping';
import { MAP_ASPECT_RATIO, projectToMap } from '../../src/species/mapProjection';
import type { Position } from '../../src/species/schema';

export interface CanvasSize {
  width: number;
  height: number;
}

export type Pixel = [x: number, y: number];

export function getCanvasSize(width: number): CanvasSize {
  return { width, height: Math.round(width / MAP_ASPECT_RATIO) };
}

export function projectToPixel(position: Position, { width, height }: CanvasSize): Pixel {
  const { x, y } = projectToMap(position);
  return [x * width, y * height];
}

export function createLinePath(lines: Position[][], size: CanvasSize, curve: CurveFactory = curveLinear): string {
  const createPath = line().curve(curve);
  return lines.map(positions => createPath(positions.map(position => projectToPixel(position, size)))).join('');
}

export function createPolygonPath(polygons: MultiPolygon, size: CanvasSize): string {
  return createLinePath(polygons.flat(), size, curveLinearClosed);
}

export function createSvg({ width, height }: CanvasSize, elements: string[]): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" fill="none" fill-rule="evenodd"
      stroke-linejoin="round" stroke-linecap="round">${elements.join('')}</svg>`,
  );
}
