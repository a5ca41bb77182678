import { calculateCompareWidths } from '@/utils/compare/compareWidths';

it.each([
  ['fits two columns on a narrow phone', 2, 1, { labelWidth: 106, columnWidth: 107 }],
  ['scrolls four columns', 4, 1, { labelWidth: 106, columnWidth: 126 }],
  [
    'keeps one whole column beside the labels at the largest text size',
    2,
    2,
    { labelWidth: 128, columnWidth: 192 },
  ],
])('%s', (_description, columnCount, fontScale, expectedWidths) => {
  expect(calculateCompareWidths(columnCount, 320, fontScale)).toEqual(expectedWidths);
});
