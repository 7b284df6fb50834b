import type { ReactElement } from "react";
import { View } from "react-native";

import { useFirstScreenful } from "@/hooks/use-first-screenful";
import type { WorkItem } from "@/rules/records";

import { WorkLine } from "./work-line";

interface Props {
  readonly items: readonly WorkItem[];
  readonly onOpen: (id: string) => void;
  readonly onTick: (id: string, done: boolean) => void;
}

export function WorkLines({ items, onOpen, onTick }: Props): ReactElement {
  return (
    <View>
      {useFirstScreenful(items).map((item) => (
        <WorkLine key={item.id} item={item} onOpen={onOpen} onTick={onTick} />
      ))}
    </View>
  );
}
