const CONTROL_BAR_HEIGHT = 66;
const MIN_TALL_PAGE_HEIGHT = 700;
const SHORT_PAGE_MARGIN_HEIGHT = 26;

/** Returns the height of the page's header, and of its footer. */
export function getMarginHeight(pageHeight: number): number {
  return pageHeight >= MIN_TALL_PAGE_HEIGHT ? CONTROL_BAR_HEIGHT : SHORT_PAGE_MARGIN_HEIGHT;
}

/** Returns the scale at which the page's text fits between the two control bars. */
export function getScaleBetweenControls(pageHeight: number): number {
  return (pageHeight - 2 * CONTROL_BAR_HEIGHT) / (pageHeight - 2 * getMarginHeight(pageHeight));
}
