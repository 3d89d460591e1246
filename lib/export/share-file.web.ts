let offeredUrl: string | undefined;

export function shareTextFile(name: string, text: string): Promise<void> {
  discardSharedFiles();
  offeredUrl = URL.createObjectURL(new Blob([text], { type: "text/plain;charset=utf-8" }));
  Object.assign(document.createElement("a"), { href: offeredUrl, download: name }).click();
  return Promise.resolve();
}

export function discardSharedFiles(): void {
  if (offeredUrl !== undefined) URL.revokeObjectURL(offeredUrl);
  offeredUrl = undefined;
}
