const LABEL_WIDTH = 106;
/** Of the window's width. With large text, wider labels would leave no room for a column. */
const MAX_LABEL_WIDTH_RATIO = 0.4;
const MIN_COLUMN_WIDTH = 106;
const SCROLLING_COLUMN_WIDTH = 126;

export interface CompareWidths {
  labelWidth: number;
  columnWidth: number;
}

/** The columns share the free width when they all fit. Otherwise they scroll, with two in view if possible. */
export function calculateCompareWidths(
  columnCount: number,
  windowWidth: number,
  fontScale: number,
): CompareWidths {
  const labelWidth = Math.min(LABEL_WIDTH * fontScale, windowWidth * MAX_LABEL_WIDTH_RATIO);
  const freeWidth = windowWidth - labelWidth;
  const fittedWidth = freeWidth / columnCount;
  const minWidth = MIN_COLUMN_WIDTH * fontScale;

  if (fittedWidth >= minWidth) return { labelWidth, columnWidth: fittedWidth };
  const maxWidth = freeWidth / 2 >= minWidth ? freeWidth / 2 : freeWidth;
  return { labelWidth, columnWidth: Math.min(SCROLLING_COLUMN_WIDTH * fontScale, maxWidth) };
}
