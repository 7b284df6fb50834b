import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

// The PNG is written here, not to the capture library's own temporary files, so that the app can
// still find and remove it after a kill. It outlives the share sheet, since the app that receives
// it may read it later.
const folder = (): Directory => new Directory(Paths.cache, "snapshots");

export function eraseSnapshots(): void {
  if (folder().exists) folder().delete();
}

/** Renders `view` to a PNG, in place of the last one, and gives its URI. */
export async function captureImage(view: View, fileName: string): Promise<string> {
  // iOS's default way of drawing comes out blank for a very tall view.
  const base64 = await captureRef(view, { result: "base64", useRenderInContext: true });
  eraseSnapshots();
  folder().create();
  const file = new File(folder(), fileName);
  file.write(base64, { encoding: "base64" });
  return file.uri;
}

/** Resolves when the share sheet closes, whether the user shared or cancelled. */
export function shareImage(uri: string): Promise<void> {
  return shareAsync(uri, { mimeType: "image/png", UTI: "public.png" });
}
