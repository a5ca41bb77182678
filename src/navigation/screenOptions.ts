import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { colors, radii } from '@/theme';

export const modalOptions: NativeStackNavigationOptions = { presentation: 'modal' };

export const formSheetOptions: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetAllowedDetents: [0.92],
  sheetCornerRadius: radii.sheet,
  sheetGrabberVisible: true,
  contentStyle: { backgroundColor: colors.surface },
};
