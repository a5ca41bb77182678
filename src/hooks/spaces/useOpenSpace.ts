import { useNavigation } from '@react-navigation/native';

import type { Schema } from '@/api/types';
import { usePriceContext, type PriceContext } from '@/hooks/search/usePriceContext';

import { cacheSpaceSummary } from './spaceKeys';

/** `context` is what `space` was fetched with; the default is the search at the time of the render. */
type OpenSpace = (space: Schema<'SpaceSummary'>, context?: PriceContext) => void;

/** Returns a function that opens a detail, which shows the card's summary until its own request resolves. */
export function useOpenSpace(): OpenSpace {
  const navigation = useNavigation();
  const searchContext = usePriceContext();

  return (space, context) => {
    cacheSpaceSummary(space, context ?? searchContext);
    navigation.navigate('SpaceDetail', { spaceId: space.id });
  };
}
