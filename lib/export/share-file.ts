import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const folder = () => new Directory(Paths.cache, "shared");

/** The file outlives the share sheet, because on Android the chosen app may read it later. */
export async function shareTextFile(name: string, text: string): Promise<void> {
  discardSharedFiles();
  folder().create();
  const file = new File(folder(), name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: "text/plain", UTI: "public.plain-text" });
}

export function discardSharedFiles(): void {
  if (folder().exists) folder().delete();
}
