import type { Shortcuts } from "./shortcuts";

const TEXT_FIELDS = "input, textarea, select, [contenteditable]";

export function listenForShortcuts(shortcuts: Shortcuts): () => void {
  function onKeyDown(event: KeyboardEvent) {
    const action = shortcuts[event.key];
    const typing = event.target instanceof Element && event.target.closest(TEXT_FIELDS) !== null;
    if (action === undefined || typing || event.ctrlKey || event.metaKey || event.altKey) return;
    if (document.querySelector("[aria-modal=true]") !== null) return;
    // Otherwise Space would also press whichever button was used last, which may be Undo.
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) action();
  }
  window.addEventListener("keydown", onKeyDown, true);
  return () => window.removeEventListener("keydown", onKeyDown, true);
}
