import { spellDate } from "@/utils/dates";
import { sumOf } from "@/utils/lists";

import { CHARGES, type Charge, type LogEntry } from "./records";
import { counted, spokenFit } from "./wording";

export const TREND_LENGTH = 30;

export interface ChargeAverage {
  readonly charge: Charge;
  readonly fitPct: number | null;
  /** How many days lie behind the average. A day without a fit is not one of them. */
  readonly days: number;
}

/** The latest entries of a newest-first log, oldest first. */
export function trendOf(newestFirst: readonly LogEntry[]): LogEntry[] {
  return newestFirst.slice(0, TREND_LENGTH).reverse();
}

function fitsOf(entries: readonly LogEntry[]): number[] {
  return entries.flatMap(({ fitPct }) => fitPct ?? []);
}

function average(fits: readonly number[]): number | null {
  return fits.length === 0 ? null : Math.round(sumOf(fits, (fit) => fit) / fits.length);
}

export function fitByEveningCharge(entries: readonly LogEntry[]): ChargeAverage[] {
  return CHARGES.map((charge) => {
    const fits = fitsOf(entries.filter((entry) => entry.eveningCharge === charge));
    return { charge, fitPct: average(fits), days: fits.length };
  });
}

/** The chart in words, for a screen reader. */
export function describeTrend(trend: readonly LogEntry[]): string {
  const fits = fitsOf(trend);
  const latest = trend.at(-1);
  const rise = (entry: LogEntry) =>
    CHARGES.indexOf(entry.eveningCharge) - CHARGES.indexOf(entry.morningCharge);
  const days = (sign: number) => trend.filter((entry) => Math.sign(rise(entry)) === sign).length;
  return [
    `Fit trend over ${counted(trend.length, "closed day")}.`,
    fits.length > 1 &&
      `Average ${average(fits)}%, lowest ${Math.min(...fits)}%, highest ${Math.max(...fits)}%.`,
    fits.length < trend.length && `${counted(trend.length - fits.length, "day")} without a fit.`,
    latest && `Latest, ${spellDate(latest.date, "long")}: ${spokenFit(latest.fitPct)}.`,
    `Evening charge was below the morning's on ${counted(days(-1), "day")}, the same on ${days(0)}, above it on ${days(1)}.`,
  ]
    .filter(Boolean)
    .join(" ");
}
