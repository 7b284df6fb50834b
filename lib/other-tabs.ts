/** How this copy of the app shares its storage with other running copies. */
export interface OtherTabs {
  /** Runs `job` while no other copy writes. Jobs are handed in one at a time. */
  exclusively<T>(job: () => Promise<T>): Promise<T>;
  /** Calls `listener` when another copy has written. Returns the way to stop. */
  onWrite(listener: () => void): () => void;
}

/** A phone runs one copy. */
export const otherTabs: OtherTabs = {
  exclusively: (job) => job(),
  onWrite: () => () => {},
};
