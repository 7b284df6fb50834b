import type { ReactElement } from "react";

import { ClosedDayView } from "@/components/log/closed-day-view";
import { ActionBar } from "@/components/ridge/action-bar";
import { OpenRidge } from "@/components/ridge/open-ridge";
import { SettingsButton } from "@/components/ridge/ridge-header";
import { SnapshotCard } from "@/components/ridge/snapshot-card";
import { UnopenedRidge } from "@/components/ridge/unopened-ridge";
import { Desk, Page } from "@/components/ui/desk";
import { UndoArea } from "@/components/work/undo-area";
import { useSave } from "@/hooks/use-save";
import { useSnapshot } from "@/hooks/use-snapshot";
import { usePlanner } from "@/hooks/use-stores";

/** The open day; else today's closed day; else an invitation to open today. */
export function RidgeScreen(): ReactElement {
  const open = usePlanner(({ planner }) => planner.open);
  const closed = usePlanner((state) => state.closed);
  const { error, save, setError } = useSave();
  const snapshot = useSnapshot(setError);
  const plan = open ?? closed;
  return (
    <Desk>
      <UndoArea>
        <Page key={`${plan?.day.id} ${plan?.day.state}`}>
          {open && <OpenRidge plan={open} save={save} />}
          {!open && closed && <ClosedDayView closed={closed} corner={<SettingsButton />} />}
          {!plan && <UnopenedRidge />}
        </Page>
      </UndoArea>
      {plan && (
        <ActionBar openDayId={open?.day.id ?? null} error={error} onShare={snapshot.start} />
      )}
      {snapshot.subject && <SnapshotCard plan={snapshot.subject} onReady={snapshot.capture} />}
    </Desk>
  );
}
