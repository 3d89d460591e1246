/** As much of the Navigation API as is used here. Where a browser lacks it, Back leaves the screen. */
const { navigation } = window as { navigation?: EventTarget & { currentEntry: { index: number } } };
type NavigateEvent = Event & { userInitiated: boolean; destination: { index: number; sameDocument: boolean } };

/** Undoes the step back that is under way, and keeps both moves from the router. */
function stayOnScreen(): void {
  function unheard(then?: () => void) {
    const swallow = (event: Event) => {
      event.stopImmediatePropagation();
      then?.();
    };
    window.addEventListener("popstate", swallow, { capture: true, once: true });
  }
  unheard(() => {
    unheard();
    history.forward();
  });
}

export function onDismiss(listener: () => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  function onNavigate(event: Event) {
    const { userInitiated, destination } = event as NavigateEvent;
    const oneBack = destination.index >= 0 && destination.index + 1 === navigation?.currentEntry.index;
    if (!userInitiated || !oneBack || !destination.sameDocument) return;
    stayOnScreen();
    listener();
  }
  navigation?.addEventListener("navigate", onNavigate, { signal });
  // An open dialog stops this event before it reaches the window, so Escape closes only what is on top.
  window.addEventListener("keyup", ({ key }) => key === "Escape" && listener(), { signal });
  return () => listening.abort();
}
