import type { SpaceStatus } from '../../db/schema.js';
import { ApiError, createNotFoundError, createValidationError } from '../../http/apiError.js';
import { getIndiaDate } from '../../utils/indiaTime.js';
import type { PricedOption } from '../spaces/planOption.repository.js';
import { assertDurationFitsPlan } from '../spaces/pricing.js';
import type { NewEnquiry } from './enquiry.schemas.js';

export function assertSpaceIsLive(spaceId: string, spaceStatus: SpaceStatus): void {
  if (spaceStatus !== 'live') {
    throw new ApiError('space_unavailable', `space ${spaceId} takes no new or reopened enquiry`);
  }
}

export function assertOptionIsAvailable(
  option: PricedOption | undefined,
  seekerId: string,
  input: NewEnquiry,
): asserts option is PricedOption {
  if (option?.spaceId !== input.spaceId || option.spaceStatus === 'draft') {
    throw createNotFoundError('plan option', `${input.planOptionId} of space ${input.spaceId}`);
  }
  if (option.operatorId === seekerId) {
    throw new ApiError('own_space', `the operator of space ${input.spaceId} cannot enquire about it`);
  }
  assertSpaceIsLive(option.spaceId, option.spaceStatus);
  if (option.isArchived) {
    throw new ApiError('plan_option_unavailable', `plan option ${option.id} is archived`);
  }
}

function assertStartDateIsInRange(startDate: string, today: string): void {
  const nextYear = Number(today.slice(0, 4)) + 1;
  const sameDateNextYear = `${nextYear}${today.slice(4)}`;
  if (startDate < today || startDate > sameDateNextYear) {
    throw createValidationError({
      startDate: `must be from ${today} to one year ahead, received ${startDate}`,
    });
  }
}

function assertTeamFitsSpace(teamSize: number, { spaceType, capacityMax }: PricedOption): void {
  if (spaceType !== 'virtual_office' && teamSize > capacityMax) {
    throw createValidationError({
      teamSize: `must be at most capacityMax ${capacityMax}, received ${teamSize}`,
    });
  }
}

export function assertDetailsAreValid(input: NewEnquiry, option: PricedOption, now: Date): void {
  assertStartDateIsInRange(input.startDate, getIndiaDate(now));
  assertTeamFitsSpace(input.teamSize, option);
  assertDurationFitsPlan(input.duration, option.plan);
}
