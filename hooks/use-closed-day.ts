import { useEffect, useState } from "react";

import type { ClosedDay } from "@/rules/planner";
import type { LocalDate } from "@/utils/dates";

import { useStores } from "./use-stores";

/** Undefined while the day is being read, and null if it can't be. */
export function useClosedDay(date: LocalDate): ClosedDay | null | undefined {
  const { repository } = useStores();
  const [closed, setClosed] = useState<ClosedDay | null>();
  useEffect(() => {
    repository.getDay(date).then(setClosed, () => setClosed(null));
  }, [repository, date]);
  return closed;
}
