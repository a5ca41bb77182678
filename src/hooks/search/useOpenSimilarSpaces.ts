import type { Schema } from '@/api/types';

import { useOpenResults } from './useOpenResults';

export function useOpenSimilarSpaces({ space, plan, teamSize }: Schema<'Enquiry'>): () => void {
  const openResults = useOpenResults();
  return () => openResults({ cityId: space.cityId, types: [space.type], plan, teamSize });
}
