// Playwright serializes these functions and runs them in the page, so they share no scope.

/** Keeps toasts on screen and held requests pending, however long the screenshots take. */
export function disableLongTimeouts() {
  const MIN_TOAST_DURATION_MS = 4000;
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs, ...args) =>
    delayMs >= MIN_TOAST_DURATION_MS ? 0 : setTimeout(callback, delayMs, ...args);
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
}

/** Resolves once no transition runs and the DOM has not changed for several frames. */
export async function waitForStableLayout() {
  const STABLE_FRAME_COUNT = 3;
  let frameCount = 0;
  const observer = new window.MutationObserver(() => (frameCount = 0));
  observer.observe(document, { attributes: true, childList: true, subtree: true });
  while (frameCount < STABLE_FRAME_COUNT) {
    await new Promise(window.requestAnimationFrame);
    // React renders deferred updates in tasks that leave the DOM unchanged until the last one.
    await new Promise((resolve) => window.scheduler.postTask(resolve, { priority: 'background' }));
    const isInTransition = document.getAnimations().some((item) => item.transitionProperty);
    frameCount = isInTransition ? 0 : frameCount + 1;
  }
  observer.disconnect();
}

/**
 * Scrolls the frontmost scroll view to page `pageIndex`; consecutive pages overlap. Returns whether
 * more than padding remains below.
 */
export function scrollToPage(pageIndex) {
  const PAGE_OVERLAP_PX = 24;
  const scrollView = document
    .elementsFromPoint(window.innerWidth / 2, window.innerHeight * 0.6)
    .find((element) => getComputedStyle(element).overflowY === 'auto');
  if (!scrollView) return false;
  scrollView.scrollTop = pageIndex * (scrollView.clientHeight - PAGE_OVERLAP_PX);
  return scrollView.scrollHeight - scrollView.scrollTop - scrollView.clientHeight > PAGE_OVERLAP_PX;
}

/** Returns the texts that cross the viewport's left or right edge, outside horizontal scrollers. */
export function listOverflowingTexts() {
  const isInHorizontalScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));

  const texts = [];
  const range = document.createRange();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement, textContent } = walker.currentNode;
    if (parentElement.closest('[aria-hidden="true"]')) continue;
    range.selectNode(walker.currentNode);
    const { left, right } = range.getBoundingClientRect();
    const isOutside = left < 0 || right > document.documentElement.clientWidth;
    if (isOutside && !isInHorizontalScroller(parentElement)) texts.push(textContent);
  }
  return texts;
}
