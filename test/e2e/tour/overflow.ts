/**
 * Runs in the page. Returns the text of each element that crosses a side of the viewport, except
 * inside a container that is meant to scroll sideways, such as a chip row or a gallery.
 */
export function findHorizontalOverflow() {
  const elements = [...document.body.querySelectorAll('*')];
  const horizontalScrollers = elements.filter((element) =>
    ['auto', 'scroll'].includes(getComputedStyle(element).overflowX),
  );
  return elements
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return width > 0 && (left < -1 || right > innerWidth + 1);
    })
    .filter(
      (element) =>
        !horizontalScrollers.some((scroller) => scroller.contains(element.parentElement)),
    )
    .map((element) => `<${element.localName}> ${element.textContent.slice(0, 80)}`);
}
