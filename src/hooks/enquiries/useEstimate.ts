import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getEstimate } from '@/api/enquiry.api';
import type { QueryParams, Schema } from '@/api/types';

export interface EstimateRequest extends QueryParams<'/spaces/{id}/estimate'> {
  plan: Schema<'Plan'>;
}

/** Carries its request, so that a previous estimate stays consistent while the next one loads. */
export type EstimateResult = Schema<'Estimate'> & EstimateRequest;

export function useEstimate(
  spaceId: string,
  { plan, ...params }: EstimateRequest,
): UseQueryResult<EstimateResult> {
  return useQuery({
    queryKey: ['estimate', spaceId, plan, params],
    queryFn: async () => ({ ...(await getEstimate(spaceId, params)), ...params, plan }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
