import { MINUTES_PER_DAY, toMinute, toTimeOfDay, type Moment } from "@/utils/times";

import type { Plan } from "./planner";
import {
  BAND_COUNT,
  HEIGHT,
  type Band,
  type Charge,
  type Preference,
  type RidgeMode,
  type Settings,
} from "./records";

export type DayWindow = Pick<Settings, "windowStart" | "windowEnd">;
export type BandHints = Pick<Band, "startHint" | "endHint" | "capacityMin">;
export type BandShape = BandHints & Pick<Band, "index" | "elevation">;

const BASE_CONTOURS: Record<Preference, readonly number[]> = {
  lark: [5, 5, 4, 3, 2, 1],
  even: [2, 4, 5, 5, 4, 2],
  owl: [1, 2, 3, 4, 5, 5],
};
const CHARGE_SHIFTS: Record<Charge, number> = { low: -1, steady: 0, high: 1 };

export function contourOf(preference: Preference, charge: Charge): number[] {
  return BASE_CONTOURS[preference].map((base) =>
    Math.min(HEIGHT.max, Math.max(HEIGHT.min, base + CHARGE_SHIFTS[charge])),
  );
}

/** An end of 00:00 is the midnight that ends the day. */
export function windowLength({ windowStart, windowEnd }: DayWindow): number {
  return (toMinute(windowEnd) || MINUTES_PER_DAY) - toMinute(windowStart);
}

export function hintsOf(window: DayWindow, index: number): BandHints {
  const boundary = (i: number) =>
    toMinute(window.windowStart) + Math.floor((i * windowLength(window)) / BAND_COUNT);
  const start = boundary(index);
  const end = boundary(index + 1);
  return { startHint: toTimeOfDay(start), endHint: toTimeOfDay(end), capacityMin: end - start };
}

export function shapeBands(preference: Preference, charge: Charge, window: DayWindow): BandShape[] {
  return contourOf(preference, charge).map((elevation, index) => ({
    index,
    elevation,
    ...hintsOf(window, index),
  }));
}

export function bandAt<T extends Pick<Band, "index">>(bands: readonly T[], index: number): T {
  const band = bands.find((candidate) => candidate.index === index);
  if (!band) throw new RangeError(`No band has index ${index}`);
  return band;
}

/** The band that holds the clock: the first before the window, the last after it. */
export function currentBand({ day, bands }: Omit<Plan, "work">, now: Moment): number {
  if (day.date !== now.date) return day.date < now.date ? BAND_COUNT - 1 : 0;
  const begun = bands.filter((band) => toMinute(band.startHint) <= now.minute);
  return Math.max(0, begun.length - 1);
}

/** The bands that the Ridge shows and that auto-seat may use. */
export function bandsInView(
  bands: readonly Band[],
  mode: RidgeMode,
  current: number,
): readonly Band[] {
  return mode === "fromNow" ? bands.slice(current) : bands;
}
