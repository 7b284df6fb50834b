import type { ReactElement } from "react";

import { useAnnouncement } from "@/hooks/use-announcement";

import { Text } from "./text";

interface Props {
  readonly message: string | null;
  readonly centred?: boolean;
}

export function ErrorLine({ message, centred }: Props): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" size="small" tone="error" bold centred={centred}>
      {message}
    </Text>
  );
}
