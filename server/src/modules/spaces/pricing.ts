import type { Plan } from '../../db/schema.js';
import { createValidationError } from '../../http/apiError.js';
import type { Estimate } from './space.schemas.js';

/** `teamTotalInr` comes from the SQL function `calculate_team_total`. */
interface TeamPrice {
  teamTotalInr: number | null;
  gstIncluded: boolean;
}

export const DEFAULT_TEAM_SIZE = 1;
const GST_PERCENT = 18;
const MAX_DURATION_BY_PLAN: Record<Plan, number> = { day: 30, monthly: 60 };

export function assertDurationFitsPlan(duration: number, plan: Plan): void {
  const maxDuration = MAX_DURATION_BY_PLAN[plan];
  if (duration > maxDuration) {
    throw createValidationError({
      duration: `must be at most ${maxDuration} for plan ${plan}, received ${duration}`,
    });
  }
}

/** GST is rounded once, on the amount for the whole `duration`. */
export function calculateEstimate({ teamTotalInr, gstIncluded }: TeamPrice, duration: number): Estimate {
  if (teamTotalInr === null) return { subtotalInr: null, gstInr: null, totalInr: null };

  const subtotalInr = teamTotalInr * duration;
  const gstInr = gstIncluded ? 0 : Math.round((subtotalInr * GST_PERCENT) / 100);
  return { subtotalInr, gstInr, totalInr: subtotalInr + gstInr };
}

export function addTotalWithGst<Option extends TeamPrice>(
  option: Option,
): Option & { teamTotalWithGstInr: number | null } {
  return Object.assign({}, option, { teamTotalWithGstInr: calculateEstimate(option, 1).totalInr });
}
