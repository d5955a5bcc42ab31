import type { Page } from '@playwright/test';

/** Lists visible text that is clipped or overlaps other text, and controls that are too small or out of reach. */
export function findLayoutFaults(page: Page, { allowsBrokenWords = true } = {}): Promise<string[]> {
  return page.evaluate((allowsBreaks) => {
    const TOLERANCE_PX = 2;
    const MIN_TARGET_PX = 44;
    const MIN_SCROLL_AREA_PX = 80;
    const root = document.querySelector('[aria-modal]') ?? document.body;
    const elements = [...root.querySelectorAll('*')].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]'),
    );
    const isScroller = (element) =>
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowY) && element.tagName !== 'TEXTAREA';
    const findScroller = (element) =>
      !element || isScroller(element) ? element : findScroller(element.parentElement);
    const listTextNodes = (element) =>
      [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim());
    const describeElement = (element) => (element.ariaLabel ?? element.textContent).slice(0, 40);
    const texts = elements.filter(
      (element) => listTextNodes(element).length > 0 && !['SPAN', 'A', 'TEXTAREA'].includes(element.tagName),
    );
    const controls = elements.filter((element) =>
      element.matches('button, [role=tab], [role=radio], [role=switch], input, textarea'),
    );
    const faults = [];

    for (const element of [...texts, ...controls]) {
      const box = element.getBoundingClientRect();
      const parentBox = element.parentElement.getBoundingClientRect();
      const isCutSideways =
        box.left < Math.max(0, parentBox.left) - TOLERANCE_PX ||
        box.right > Math.min(innerWidth, parentBox.right) + TOLERANCE_PX;
      const isOffScreen =
        !findScroller(element) && (box.top < -TOLERANCE_PX || box.bottom > innerHeight + TOLERANCE_PX);
      if (isCutSideways || isOffScreen) faults.push(`out of bounds: ${describeElement(element)}`);
    }
    for (const control of controls) {
      const { width, height } = control.getBoundingClientRect();
      if (Math.min(width, height) < MIN_TARGET_PX - 0.5)
        faults.push(`small target: ${describeElement(control)}`);
    }
    for (const scroller of elements.filter(isScroller)) {
      if (scroller.clientHeight < Math.min(MIN_SCROLL_AREA_PX, scroller.scrollHeight))
        faults.push(`small scroll area: ${describeElement(scroller)}`);
    }
    for (const [index, text] of texts.entries()) {
      const box = text.getBoundingClientRect();
      // Glyphs may overhang their line by a few pixels, but never by half a line.
      const isClipped =
        text.scrollWidth > box.width + TOLERANCE_PX ||
        text.scrollHeight > box.height + parseFloat(getComputedStyle(text).fontSize) / 2;
      if (isClipped) faults.push(`clipped: ${describeElement(text)}`);
      for (const other of texts
        .slice(index + 1)
        .filter((candidate) => findScroller(candidate) === findScroller(text))) {
        const otherBox = other.getBoundingClientRect();
        const overlapWidth = Math.min(box.right, otherBox.right) - Math.max(box.left, otherBox.left);
        const overlapHeight = Math.min(box.bottom, otherBox.bottom) - Math.max(box.top, otherBox.top);
        if (Math.min(overlapWidth, overlapHeight) > TOLERANCE_PX)
          faults.push(`overlap: ${describeElement(text)} / ${describeElement(other)}`);
      }
      for (const node of allowsBreaks ? [] : listTextNodes(text)) {
        for (const word of node.data.matchAll(/\p{L}{4,}/gu)) {
          const range = new Range();
          range.setStart(node, word.index);
          range.setEnd(node, word.index + word[0].length);
          if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
            faults.push(`broken word: ${word[0]}`);
        }
      }
    }
    return faults;
  }, allowsBrokenWords);
}
