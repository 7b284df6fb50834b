import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HeuristicNotice } from "@/components/legend/heuristic-notice";
import { BackLink } from "@/components/ui/back-link";
import { Button, ButtonRow } from "@/components/ui/button";
import { Choices, choicesOf } from "@/components/ui/choices";
import { Desk, Page } from "@/components/ui/desk";
import { ErrorLine } from "@/components/ui/error-line";
import { Field } from "@/components/ui/field";
import { Heading } from "@/components/ui/heading";
import { Text } from "@/components/ui/text";
import { WindowFields } from "@/components/settings/window-fields";
import { SPACE } from "@/constants/sizes";
import { useLeave } from "@/hooks/use-leave";
import { useSave } from "@/hooks/use-save";
import { useActions, usePlanner } from "@/hooks/use-stores";
import { DEFAULT_SETTINGS, windowProblem, type SettingsInput } from "@/rules/settings";
import { PREFERENCE_NAMES } from "@/rules/wording";

import type { RouteProps } from "../routes";

export function SettingsScreen({
  route,
  navigation,
}: RouteProps<"FirstRun" | "Settings">): ReactElement {
  const firstRun = route.name === "FirstRun";
  const actions = useActions();
  const leave = useLeave();
  const { error, submit } = useSave();
  const { preference, windowStart, windowEnd } = usePlanner(
    ({ planner }) => planner.settings ?? DEFAULT_SETTINGS,
  );
  const [edits, setEdits] = useState<Partial<SettingsInput>>({});
  const input = { preference, windowStart, windowEnd, ...edits };
  const edit = (change: Partial<SettingsInput>) => setEdits({ ...edits, ...change });
  const problem = windowProblem(input);

  function save(): void {
    if (!problem) submit(() => actions.saveSettings(input), leave);
  }

  return (
    <Desk full>
      {!firstRun && <BackLink to="Ridge" />}
      <Page>
        <Heading main text={firstRun ? "Shape your days" : "Settings"} />
        <View style={styles.form}>
          {firstRun && (
            <Text>
              Each day is a ridge of six energy bands. Heavy work sits high on it, and light work
              low. Everything stays on this device.
            </Text>
          )}
          <Field label="Preference">
            <Choices
              label="Preference"
              choices={choicesOf(PREFERENCE_NAMES)}
              value={input.preference}
              onChange={(next) => edit({ preference: next })}
            />
            <Text size="small" tone="quiet">
              {`Lark peaks early, Even mid-day and Owl late.${firstRun ? "" : " A change applies to days opened afterwards."}`}
            </Text>
          </Field>
          <WindowFields window={input} problem={problem} onChange={edit} />
          <HeuristicNotice />
          <ErrorLine message={error} centred />
          <ButtonRow>
            <Button label="Save" kind={problem ? "waiting" : "primary"} onPress={save} />
          </ButtonRow>
        </View>
        <ButtonRow>
          <Button
            label="Delete all data"
            kind="danger"
            onPress={() => navigation.navigate("DeleteAll")}
          />
        </ButtonRow>
      </Page>
    </Desk>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: SPACE.lg, paddingVertical: SPACE.sm },
});
