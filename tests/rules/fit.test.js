import * as fc from "fast-check";

import { closeDay } from "@/rules/closing";
import { fitOf } from "@/rules/fit";
import { openDay } from "@/rules/opening";
import { FRESH_PLANNER } from "@/rules/planner";
import { DEFAULT_SETTINGS, saveSettings } from "@/rules/settings";
import { addWork } from "@/rules/work";

const now = { date: "2027-01-04", minute: 540, instant: "2027-01-04T09:00:00.000Z" };
const SEEDED = { seed: 1, numRuns: 200 };
const seat = fc.tuple(
  fc.integer({ min: 1, max: 5 }),
  fc.integer({ min: 1, max: 96 }).map((n) => n * 5),
  fc.integer({ min: 1, max: 6 }),
);
const seats = fc.array(seat, { minLength: 1 });

function dayWith(preference, list) {
  const planner = saveSettings(FRESH_PLANNER, { ...DEFAULT_SETTINGS, preference });
  return list.reduce(
    (next, [weight, minutes, band], i) =>
      addWork(
        next,
        `w${i}`,
        { title: "Work", weight, minutes: String(minutes), pinned: true, seat: band - 1 },
        now,
      ),
    openDay(planner, { charge: "steady", closedToday: null, now, newId: () => "day" }),
  );
}

test.each([
  ["lark", [[5, 60, 4]], 50],
  [
    "lark",
    [
      [5, 90, 3],
      [5, 210, 4],
    ],
    58,
  ],
  ["lark", [[5, 30, 6]], 0],
  [
    "even",
    [
      [5, 90, 3],
      [5, 30, 1],
    ],
    81,
  ],
  [
    "even",
    [
      [5, 60, 3],
      [3, 60, 2],
    ],
    88,
  ],
  ["even", [], null],
])("%s with seats %j fits %s", (preference, list, pct) => {
  expect(fitOf(dayWith(preference, list).open).pct).toBe(pct);
});

test("fit is the exact fraction rounded, within 0 to 100, in any order", () => {
  const lark = [5, 5, 4, 3, 2, 1];
  fc.assert(
    fc.property(seats, (list) => {
      const top = BigInt(
        list.reduce((sum, [w, m, b]) => sum + m * (4 - Math.abs(w - lark[b - 1])), 0),
      );
      const bottom = BigInt(list.reduce((sum, [, m]) => sum + 4 * m, 0));
      const { pct } = fitOf(dayWith("lark", list).open);
      expect(pct).toBe(Number((200n * top + bottom) / (2n * bottom)));
      expect(pct >= 0 && pct <= 100).toBe(true);
      expect(fitOf(dayWith("lark", [...list].reverse()).open).pct).toBe(pct);
    }),
    SEEDED,
  );
});

test("a close neither loses nor doubles an item", () => {
  const fate = fc.constantFrom(
    { outcome: "done" },
    { outcome: "dropped" },
    { outcome: "parked", until: null },
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(seat, fate)), (rows) => {
      const before = dayWith(
        "even",
        rows.map(([each]) => each),
      );
      const decisions = Object.fromEntries(rows.map(([, decision], i) => [`w${i}`, decision]));
      const { planner, closed } = closeDay(
        before,
        { eveningCharge: "low", note: "", decisions },
        now,
      );
      const expected = Object.entries(decisions).map(([id, { outcome }]) => [id, outcome]);
      expect(closed.work.map(({ id, status }) => [id, status])).toEqual(expected);
      expect(planner.parked.map(({ id, status }) => [id, status])).toEqual(
        expected.filter(([, outcome]) => outcome === "parked"),
      );
    }),
    SEEDED,
  );
});
