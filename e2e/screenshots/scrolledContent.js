const MAX_PAGE_COUNT = 5;

function findScrollArea() {
  let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
  while (element && !['auto', 'scroll'].includes(getComputedStyle(element).overflowY)) {
    element = element.parentElement;
  }
  return element ?? document.documentElement;
}

/** Returns false when no more than padding was left to scroll. */
function scrollToNextPage(scrollArea) {
  const overlap = 40;
  const previousOffset = scrollArea.scrollTop;
  scrollArea.scrollTop += scrollArea.clientHeight - overlap;
  return scrollArea.scrollTop - previousOffset > overlap;
}

/** Saves the content below the viewport as `<pathPrefix>.2.png` and so on, then scrolls back. */
export async function captureScrolledContent(page, pathPrefix) {
  const scrollArea = await page.evaluateHandle(findScrollArea);
  const initialOffset = await scrollArea.evaluate((element) => element.scrollTop);

  for (let pageNumber = 2; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
    if (!(await scrollArea.evaluate(scrollToNextPage))) break;
    await page.screenshot({ path: `${pathPrefix}.${pageNumber}.png` });
  }
  await scrollArea.evaluate((element, offset) => {
    element.scrollTop = offset;
  }, initialOffset);
}
