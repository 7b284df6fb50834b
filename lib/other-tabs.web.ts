import type { OtherTabs } from "./other-tabs";

/**
 * A browser passes localStorage writes to other tabs later than it passes on a lock, so the
 * lock is kept for this long after a write.
 */
const HANDOVER_MS = 250;

let release: (() => void) | undefined;
let handover: ReturnType<typeof setTimeout> | undefined;

function acquire(): Promise<() => void> {
  return new Promise((granted, refused) => {
    navigator.locks.request("planner", () => new Promise<void>(granted)).catch(refused);
  });
}

export const otherTabs: OtherTabs = {
  async exclusively(job) {
    clearTimeout(handover);
    release ??= await acquire();
    try {
      return await job();
    } finally {
      handover = setTimeout(() => {
        release?.();
        release = undefined;
      }, HANDOVER_MS);
    }
  },
  onWrite(listener) {
    window.addEventListener("storage", listener);
    return () => window.removeEventListener("storage", listener);
  },
};
