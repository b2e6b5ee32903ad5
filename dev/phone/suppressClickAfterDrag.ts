const MAX_TAP_DISTANCE = 10;

/** On a phone a drag cancels the press under it. A browser still sends a click after a mouse drag. */
export function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 };

  function recordStart({ x, y }: PointerEvent): void {
    start = { x, y };
  }

  function filterClick(event: MouseEvent): void {
    // `detail` is 0 for a click that the keyboard or a script causes.
    if (event.detail > 0 && Math.hypot(event.x - start.x, event.y - start.y) > MAX_TAP_DISTANCE) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', recordStart, { capture: true });
  window.addEventListener('click', filterClick, { capture: true });
}
