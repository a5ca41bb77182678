import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, createNotFoundError } from '../../http/apiError.js';
import { listCityRows } from '../cities/city.repository.js';
import { getCityById } from '../cities/city.service.js';
import { findPricedOption } from './planOption.repository.js';
import { addTotalWithGst, assertDurationFitsPlan, calculateEstimate } from './pricing.js';
import { filterVisibleSpaceIds, findDetailRow } from './space.repository.js';
import type { Estimate, EstimateQuery, SpaceDetail, SummaryContext } from './space.schemas.js';
import { expandSummaries } from './summary.service.js';

export async function assertSpaceIsVisible(database: Database, spaceId: string): Promise<void> {
  const visibleIds = await filterVisibleSpaceIds(database, [spaceId]);
  if (visibleIds.length === 0) throw createNotFoundError('space', spaceId);
}

export async function getSpaceDetail(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  spaceId: string,
  context: SummaryContext,
  viewerId: string | undefined,
): Promise<SpaceDetail> {
  const row = await findDetailRow(database, spaceId, context, viewerId, clock.getNow());
  const [space] = row ? await expandSummaries(database, [row], context) : [];
  if (!space) throw createNotFoundError('space', spaceId);

  const city = getCityById(await listCityRows(database), space.cityId);
  return { ...space, cityName: city.name, planOptions: space.planOptions.map(addTotalWithGst) };
}

export async function getEstimate(
  database: Database,
  spaceId: string,
  { planOptionId, teamSize, duration }: EstimateQuery,
): Promise<Estimate> {
  const option = await findPricedOption(database, planOptionId, teamSize);
  if (option?.spaceId !== spaceId || option.spaceStatus === 'draft') {
    throw createNotFoundError('plan option', planOptionId);
  }
  if (option.isArchived) {
    throw new ApiError('plan_option_unavailable', `plan option ${planOptionId} is archived`);
  }
  assertDurationFitsPlan(duration, option.plan);
  return calculateEstimate(option, duration);
}
