/** A chart as plain shapes. One renderer draws them on screen and one in the PDF. */
import type { Zone } from '../readings/zones';

/** A role, which each renderer turns into a colour. */
export type Ink =
  'text' | 'muted' | 'border' | 'divider' | 'surface' | 'accent' | `${Zone}${'Text' | 'Mark' | 'Band'}`;

export interface Path {
  kind: 'path';
  /** SVG path data. All marks of one style share a path, so a year has as few shapes as a week. */
  d: string;
  fill?: Ink;
  stroke?: Ink;
  width?: number;
  dashed?: boolean;
}

export interface Label {
  kind: 'label';
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
  ink: Ink;
  strong?: boolean;
}

export type Shape = Path | Label;

/** Something that can be touched to see its values. */
export interface Spot {
  x: number;
  describe(): string;
}

export interface Scene {
  width: number;
  height: number;
  fontSize: number;
  shapes: Shape[];
  /** From left to right. */
  spots: Spot[];
}

const tenth = (value: number): number => Math.round(value * 10) / 10;
const point = (x: number, y: number): string => `${tenth(x)},${tenth(y)}`;

export const segment = (x1: number, y1: number, x2: number, y2: number): string =>
  `M${point(x1, y1)}L${point(x2, y2)}`;

export const box = (x1: number, y1: number, x2: number, y2: number): string =>
  `${segment(x1, y1, x2, y1)}L${point(x2, y2)}L${point(x1, y2)}Z`;

export const circle = (x: number, y: number, r: number): string =>
  `M${point(x - r, y)}a${point(r, r)} 0 1 0 ${point(2 * tenth(r), 0)}a${point(r, r)} 0 1 0 ${point(-2 * tenth(r), 0)}Z`;

/** Green circle, yellow triangle, red square: a zone reads without colour. */
export const zoneSymbols: Record<Zone, (x: number, y: number, r: number) => string> = {
  green: circle,
  yellow: (x, y, r) =>
    `${segment(x, y - 1.3 * r, x + 1.2 * r, y + 0.85 * r)}L${point(x - 1.2 * r, y + 0.85 * r)}Z`,
  red: (x, y, r) => box(x - r, y - r, x + r, y + r),
};

/** One path for all the pieces, or nothing if there are none. */
export const path = (pieces: string[], style: Omit<Path, 'kind' | 'd'>): Path[] =>
  pieces.length > 0 ? [{ kind: 'path', d: pieces.join(''), ...style }] : [];
