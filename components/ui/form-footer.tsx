import type { ReactElement } from "react";

import { Button, ButtonRow, type ButtonKind } from "./button";
import { ErrorLine } from "./error-line";

interface Props {
  readonly error: string | null;
  readonly onCancel: () => void;
  readonly onConfirm: () => void;
  readonly cancel?: string;
  readonly confirm?: string;
  readonly kind?: ButtonKind;
}

/** The error line and the two buttons that end a sheet. */
export function FormFooter({
  error,
  onCancel,
  onConfirm,
  cancel = "Cancel",
  confirm = "Confirm",
  kind = "primary",
}: Props): ReactElement {
  return (
    <>
      <ErrorLine message={error} centred />
      <ButtonRow>
        <Button label={cancel} onPress={onCancel} />
        <Button label={confirm} kind={kind} onPress={onConfirm} />
      </ButtonRow>
    </>
  );
}
