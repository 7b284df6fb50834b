// Prints storage keys and values as one JSON object: npm run -s seed -- --days 365
import { parseArgs } from "node:util";

import { readClock } from "@/lib/clock";

import { makeHistory } from "./history";

const MAX_DAYS = 36_500;

const { days } = parseArgs({ options: { days: { type: "string", default: "30" } } }).values;
if (!/^\d+$/.test(days) || Number(days) > MAX_DAYS) {
  console.error(`--days takes a whole number from 0 to ${MAX_DAYS}.`);
  process.exit(1);
}

void makeHistory({ today: readClock().date, days: Number(days) }).then((map) =>
  console.log(JSON.stringify(Object.fromEntries(map))),
);
