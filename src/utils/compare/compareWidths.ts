const LABEL_WIDTH = 106;
/** Of the window's width. With large text, wider labels would leave no room for a column. */
const MAX_LABEL_WIDTH_RATIO = 0.4;
const MIN_COLUMN_WIDTH = 106;
const SCROLLING_COLUMN_WIDTH = 126;

export interface CompareWidths {
  labelWidth: number;
  columnWidth: number;
}

/** The columns share the free width when they all fit, and scroll otherwise. */
export function calculateCompareWidths(
  columnCount: number,
  windowWidth: number,
  fontScale: number,
): CompareWidths {
  const labelWidth = Math.min(LABEL_WIDTH * fontScale, windowWidth * MAX_LABEL_WIDTH_RATIO);
  const freeWidth = windowWidth - labelWidth;
  const fittedWidth = freeWidth / columnCount;

  if (fittedWidth >= MIN_COLUMN_WIDTH * fontScale) return { labelWidth, columnWidth: fittedWidth };
  return { labelWidth, columnWidth: Math.min(SCROLLING_COLUMN_WIDTH * fontScale, freeWidth) };
}
