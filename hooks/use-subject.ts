import { useState } from "react";

import { findWork, type Plan } from "@/rules/planner";
import type { WorkItem } from "@/rules/records";

import { usePlanner } from "./use-stores";

// A sheet's day or item can leave the store while the sheet is still on screen: as it fades out,
// or through another browser tab. These hooks then keep giving it as it last was.

function useLastKnown<T>(value: T | undefined): T | undefined {
  const [known, setKnown] = useState(value);
  if (value !== undefined && value !== known) setKnown(value);
  return value ?? known;
}

export function usePlan(dayId: string | null | undefined): Plan | undefined {
  return useLastKnown(
    usePlanner(({ planner: { open } }) => (open && open.day.id === dayId ? open : undefined)),
  );
}

export function useWorkItem(id: string | undefined): WorkItem | undefined {
  return useLastKnown(usePlanner(({ planner }) => (id ? findWork(planner, id) : undefined)));
}
