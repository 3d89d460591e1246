/** An open dialog stops this event before it reaches the window, so Escape closes only what is on top. */
export function onDismiss(listener: () => void): () => void {
  const onKey = ({ key }: KeyboardEvent) => key === "Escape" && listener();
  window.addEventListener("keyup", onKey);
  return () => window.removeEventListener("keyup", onKey);
}
