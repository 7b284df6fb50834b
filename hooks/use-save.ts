import { useRef, useState } from "react";

import { describeFailure } from "@/services/failure";

export interface Saver {
  /** Why the last change did not happen. */
  readonly error: string | null;
  /** Makes a change, and calls `onSaved` once it is stored. */
  save(change: () => Promise<void>, onSaved?: () => void): void;
  /** Like `save`, for the change that ends a form: it runs once, however often it is tapped. */
  submit(change: () => Promise<void>, onSaved: () => void): void;
  setError(message: string | null): void;
}

export function useSave(): Saver {
  const [error, setError] = useState<string | null>(null);
  const submitted = useRef(false);

  function save(change: () => Promise<void>, onSaved?: () => void): void {
    setError(null);
    change().then(onSaved, (failure) => {
      submitted.current = false;
      setError(describeFailure(failure));
    });
  }

  function submit(change: () => Promise<void>, onSaved: () => void): void {
    if (submitted.current) return;
    submitted.current = true;
    save(change, onSaved);
  }

  return { error, save, submit, setError };
}
