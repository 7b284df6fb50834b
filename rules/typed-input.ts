import { countGraphemes } from "unicode-segmenter/grapheme";

import { MINUTES } from "./records";
import { counted } from "./wording";

export const TITLE_LIMIT = 80;
export const NOTE_LIMIT = 280;

/** What the user typed, cleaned up, and why it can't be saved if it can't. */
export interface Reading<T> {
  readonly value: T;
  readonly problem: string | null;
}

const LINE_BREAKS = /[\r\n\v\f\u0085\u2028\u2029]+/g;
const NOTHING_VISIBLE = /^[\s\u00ad\u200b-\u200f\u2060\u3164]*$/;
/** The zero of each script whose digits a phone's number pad may type. */
const DIGIT_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];

function excess(field: string, length: number, limit: number): string | null {
  if (length <= limit) return null;
  return `The ${field} is ${counted(length - limit, "character")} over the limit of ${limit}.`;
}

export function readTitle(text: string): Reading<string> {
  const value = text.replace(LINE_BREAKS, " ").trim();
  if (NOTHING_VISIBLE.test(value)) return { value, problem: "Enter a title." };
  return { value, problem: excess("title", countGraphemes(value), TITLE_LIMIT) };
}

export function readNote(text: string): Reading<string | null> & { readonly length: number } {
  const value = NOTHING_VISIBLE.test(text) ? null : text.trim();
  const length = countGraphemes(value ?? "");
  return { value, length, problem: excess("note", length, NOTE_LIMIT) };
}

function toAsciiDigit(character: string): string {
  const digit = DIGIT_ZEROS.map((zero) => character.charCodeAt(0) - zero).find(
    (offset) => offset >= 0 && offset <= 9,
  );
  return digit === undefined ? character : String(digit);
}

function minutesProblem(digits: string): string | null {
  const minutes = Number(digits);
  if (digits === "") return "Enter the minutes.";
  if (!/^-?\d+$/.test(digits)) return "Minutes must be a whole number, like 45.";
  if (minutes < MINUTES.min) return `Minutes must be at least ${MINUTES.min}.`;
  if (minutes > MINUTES.max) return `Minutes must be at most ${MINUTES.max}.`;
  if (minutes % MINUTES.step !== 0) return `Minutes must be a multiple of ${MINUTES.step}.`;
  return null;
}

export function readMinutes(text: string): Reading<number> {
  const digits = text.trim().replace(/\D/g, toAsciiDigit);
  return { value: Number(digits), problem: minutesProblem(digits) };
}
