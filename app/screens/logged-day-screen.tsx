import type { ReactElement } from "react";

import { ClosedDayView } from "@/components/log/closed-day-view";
import { BackLink } from "@/components/ui/back-link";
import { Desk, Page } from "@/components/ui/desk";
import { EmptyState } from "@/components/ui/empty-state";
import { useClosedDay } from "@/hooks/use-closed-day";

import type { RouteProps } from "../routes";

export function LoggedDayScreen({ route }: RouteProps<"LoggedDay">): ReactElement {
  const closed = useClosedDay(route.params.date);
  return (
    <Desk full>
      <BackLink to="Log" />
      <Page>
        {closed && <ClosedDayView closed={closed} />}
        {closed === null && (
          <EmptyState
            icon="error-outline"
            message="Couldn't read this day."
            next="Go back and try again."
          />
        )}
      </Page>
    </Desk>
  );
}
