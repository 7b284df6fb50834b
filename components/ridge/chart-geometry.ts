import type { BandShape } from "@/rules/contour";
import { HEIGHT } from "@/rules/records";

export const CHIP = { height: 26, gap: 2, inset: 4 } as const;

/** How many chips a column holds: one more than its elevation. */
export function slotsOf({ elevation }: Pick<BandShape, "elevation">): number {
  return elevation + 1;
}

export function slotBottom(slot: number): number {
  return CHIP.inset + slot * (CHIP.height + CHIP.gap);
}

export function columnHeight(band: Pick<BandShape, "elevation">): number {
  return slotBottom(slotsOf(band)) + CHIP.inset;
}

/** The tallest column, and room above it for the "now" mark. */
export const CHART_HEIGHT = columnHeight({ elevation: HEIGHT.max }) + 22;

/** Where a chip sits: `left` and `width` in per cent of the chart, `bottom` in points. */
export interface Spot {
  readonly left: number;
  readonly width: number;
  readonly bottom: number;
}

export function spotOf(column: number, columns: number, bottom: number): Spot {
  return { left: (100 * column) / columns, width: 100 / columns, bottom };
}

export function spotStyle({ left, width, bottom }: Spot): {
  left: `${number}%`;
  width: `${number}%`;
  bottom: number;
} {
  "worklet";
  return { left: `${left}%`, width: `${width}%`, bottom };
}
