import { useEffect, useRef, type ReactElement } from "react";
import type { FlatList } from "react-native";

import { EntryRow } from "@/components/log/entry-row";
import { LogHeader } from "@/components/log/log-header";
import { MonthRow } from "@/components/log/month-row";
import { Button, ButtonRow } from "@/components/ui/button";
import { Desk } from "@/components/ui/desk";
import { EmptyState } from "@/components/ui/empty-state";
import { ListPage } from "@/components/ui/list-page";
import { useLog } from "@/hooks/use-log";
import { useStores } from "@/hooks/use-stores";
import type { LogRow } from "@/stores/log-store";

export function LogScreen(): ReactElement {
  const { log } = useStores();
  const { rows, trend, failed, marked } = useLog();
  const list = useRef<FlatList<LogRow>>(null);

  useEffect(() => {
    if (marked) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [marked]);

  return (
    <Desk>
      {(rows || failed) && (
        <ListPage
          ref={list}
          testID="log-list"
          data={rows}
          keyExtractor={(row) => (row.kind === "month" ? row.month : row.entry.dayId)}
          renderItem={({ item: row }) =>
            row.kind === "month" ? (
              <MonthRow month={row.month} damaged={row.damaged} />
            ) : (
              <EntryRow entry={row.entry} note={row.note} marked={row.entry.dayId === marked} />
            )
          }
          onEndReached={log.loadOlder}
          ListHeaderComponent={<LogHeader trend={trend} />}
          ListEmptyComponent={
            failed ? null : <EmptyState icon="menu-book" message="Close a day to start your log." />
          }
          ListFooterComponent={
            failed ? (
              <EmptyState icon="error-outline" message="Couldn't read the log.">
                <ButtonRow>
                  <Button label="Try again" onPress={log.load} />
                </ButtonRow>
              </EmptyState>
            ) : null
          }
        />
      )}
    </Desk>
  );
}
