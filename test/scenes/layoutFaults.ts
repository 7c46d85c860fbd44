import type { Display } from './displays';

/** Runs in the page, so it can use nothing from this module. Returns one line per fault. */
export function findLayoutFaults({ width, height, safeArea = {} }: Display): string[] {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1;
  const CONTROLS = 'input, [role=button], [role=tab], [role=radio], [role=switch]';
  const MAIN_BUTTONS = '[data-testid=live-toggle], [data-testid=metronome-toggle]';

  const scope = document.querySelector('[aria-modal]') ?? document.body;
  const listActive = (selector: string) =>
    [...scope.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[inert], [aria-hidden=true]'),
    );
  const describeElement = (element: HTMLElement) =>
    element.dataset.testid ?? `"${element.ariaLabel ?? element.textContent}"`;

  /** The element's box, less what has scrolled out of view. */
  function getVisibleBox(element: HTMLElement) {
    const box = element.getBoundingClientRect().toJSON();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowY !== 'auto') continue;
      const { top, bottom } = parent.getBoundingClientRect();
      box.top = Math.max(box.top, top);
      box.bottom = Math.min(box.bottom, bottom);
    }
    return box;
  }

  function hasSplitWord(text: HTMLElement): boolean {
    const node = text.firstChild;
    if (!(node instanceof Text)) return false;
    return [...node.data.matchAll(/[\p{L}\d.]+/gu)].some((match) => {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      return new Set([...range.getClientRects()].map((line) => line.top)).size > 1;
    });
  }

  const faults: string[] = [];
  const controls = listActive(CONTROLS);
  const texts = listActive('[dir=auto]:not(input)');

  for (const control of controls) {
    if (Math.min(control.offsetWidth, control.offsetHeight) < MIN_TARGET_SIZE) {
      faults.push(`${describeElement(control)} is smaller than ${MIN_TARGET_SIZE} pt`);
    }
  }
  for (const button of listActive(MAIN_BUTTONS)) {
    const { top, bottom } = getVisibleBox(button);
    if (bottom - top < button.offsetHeight - TOLERANCE) {
      faults.push(`${describeElement(button)} is scrolled out of view`);
    }
  }
  for (const text of texts) {
    if (hasSplitWord(text)) faults.push(`${describeElement(text)} wraps inside a word`);
    if (text.scrollWidth > text.clientWidth + TOLERANCE) {
      faults.push(`${describeElement(text)} is wider than its box`);
    }
  }

  const visibleItems = [...controls, ...texts]
    .map((element) => ({ element, box: getVisibleBox(element) }))
    .filter(({ box }) => box.bottom > box.top);
  visibleItems.forEach(({ element, box }, index) => {
    const overhang = Math.max(
      (safeArea.left ?? 0) - box.left,
      (safeArea.top ?? 0) - box.top,
      box.right - width + (safeArea.right ?? 0),
      box.bottom - height + (safeArea.bottom ?? 0),
    );
    if (overhang > TOLERANCE) faults.push(`${describeElement(element)} is outside the safe area`);

    for (const other of visibleItems.slice(index + 1)) {
      const overlap = Math.min(
        Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left),
        Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top),
      );
      if (overlap > TOLERANCE && !element.contains(other.element)) {
        faults.push(`${describeElement(element)} overlaps ${describeElement(other.element)}`);
      }
    }
  });
  return faults;
}
