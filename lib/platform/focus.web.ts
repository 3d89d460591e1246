export function moveFocusTo(view: HTMLElement): void {
  view.focus({ preventScroll: true });
}
