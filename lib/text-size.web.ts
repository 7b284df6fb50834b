const ROOT_PX = 16;

/** A browser applies the user's text size to rem alone. react-native-web passes the unit on. */
export function scalable(size: number): number {
  return `${size / ROOT_PX}rem` as unknown as number;
}

export function textScaleOf(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_PX;
}
