import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme';

/** The scale at which text is drawn. The system's own value can exceed `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
