import type { ReactElement } from "react";

import { Choices, type Choice } from "@/components/ui/choices";
import { Field } from "@/components/ui/field";
import { TextField } from "@/components/ui/text-field";
import { BAND_INDEXES, MINUTES, type WorkItem } from "@/rules/records";
import { readMinutes, readTitle } from "@/rules/typed-input";
import { bandName } from "@/rules/wording";
import type { WorkInput } from "@/rules/work";

import { PinSwitch } from "./pin-switch";
import { WeightSlider } from "./weight-slider";

const BANDS: Choice<number | "auto">[] = BAND_INDEXES.map((index) => ({
  value: index,
  label: bandName(index),
}));
const SEATS = [{ value: "auto", label: "Auto" } as const, ...BANDS];

interface Props {
  /** The item being edited, if it is not new. */
  readonly item: WorkItem | undefined;
  readonly input: WorkInput;
  /** True once Save has been tried, after which each field shows its problem. */
  readonly checked: boolean;
  readonly onChange: (change: Partial<WorkInput>) => void;
}

export function WorkForm({ item, input, checked, onChange }: Props): ReactElement {
  return (
    <>
      <TextField
        label="Title"
        autoFocus={!item}
        returnKeyType="done"
        value={input.title}
        error={checked ? readTitle(input.title).problem : null}
        onChangeText={(title) => onChange({ title })}
      />
      <WeightSlider weight={input.weight} onChange={(weight) => onChange({ weight })} />
      <TextField
        label="Minutes"
        aside={`${MINUTES.min} to ${MINUTES.max}, in steps of ${MINUTES.step}`}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        value={input.minutes}
        error={checked ? readMinutes(input.minutes).problem : null}
        onChangeText={(minutes) => onChange({ minutes })}
      />
      {item?.status !== "parked" && (
        <>
          <Field label="Band">
            <Choices
              label="Band"
              choices={item?.status === "done" ? BANDS : SEATS}
              value={input.seat === "keep" ? (item?.bandIndex ?? "auto") : input.seat}
              onChange={(seat) => onChange({ seat, pinned: seat !== "auto" })}
            />
          </Field>
          <PinSwitch pinned={input.pinned} onChange={(pinned) => onChange({ pinned })} />
        </>
      )}
    </>
  );
}
