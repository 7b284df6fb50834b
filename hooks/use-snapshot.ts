import { useRef, useState } from "react";
import type { View } from "react-native";

import type { Plan } from "@/rules/planner";

import { useStores } from "./use-stores";

export interface Snapshot {
  /** The day whose card should be drawn for capture. */
  readonly subject: Plan | null;
  /** Begins a snapshot of the day on the Ridge. */
  start(): void;
  /** Captures and shares the card once it is laid out. */
  capture(card: View, plan: Plan): Promise<void>;
}

export function useSnapshot(setError: (message: string | null) => void): Snapshot {
  const { device, planner } = useStores();
  const [subject, setSubject] = useState<Plan | null>(null);
  // Android throws on a second share while its sheet is up.
  const sharing = useRef(false);

  function start(): void {
    const today = planner.getState();
    setError(null);
    setSubject((current) => current ?? today.planner.open ?? today.closed);
  }

  async function capture(card: View, { day }: Plan): Promise<void> {
    if (sharing.current) return;
    sharing.current = true;
    try {
      await device.shareImage(await device.captureImage(card, `ridge-${day.date}.png`));
    } catch {
      setError("Couldn't create image");
    }
    sharing.current = false;
    setSubject(null);
  }

  return { subject, start, capture };
}
