/** A font size that follows the system's text size, as any number does on a phone. */
export function scalable(size: number): number {
  return size;
}

export function textScaleOf(fontScale: number): number {
  return fontScale;
}
