import { createStore, type StoreApi } from "zustand/vanilla";

import type { Moment } from "@/utils/times";

export interface ClockStore extends StoreApi<Moment> {
  /** Reads the clock, and tells the screens when it has reached another minute. */
  look(): Moment;
}

export function createClockStore(clock: () => Moment): ClockStore {
  const store = createStore<Moment>(() => clock());
  return {
    ...store,
    look() {
      const now = clock();
      const { date, minute } = store.getState();
      if (now.date !== date || now.minute !== minute) store.setState(now);
      return now;
    },
  };
}
