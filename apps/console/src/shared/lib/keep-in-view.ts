/** A ref that scrolls its element into view, by as little as it takes. */
export function keepInView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}
