import type { Schema } from '@/api/types';
import { i18n } from '@/i18n';
import { formatInr } from '@/utils/currency';

import { describePriceBasis, getPeriodLabel, type PricedOption } from './priceLabels';
import { formatPeopleCount } from './spaceLabels';

export function getPriceUnitLabel({ plan, isPerSeat }: Schema<'PlanOption'>): string {
  const period = getPeriodLabel(plan);
  return isPerSeat ? i18n.t('space.plans.perSeat', { period }) : period;
}

/** Accompanies the listed price, such as "₹51,000 for 6" or "Office for 8". */
export function describeTeamFit(option: PricedOption, teamSize: number): string {
  const { seats, isPerSeat, teamTotalInr } = option;
  if (teamTotalInr === null) return i18n.t('space.plans.tooSmall', { seats, teamSize });
  if (isPerSeat && teamSize > 1)
    return i18n.t('space.plans.teamTotal', { total: formatInr(teamTotalInr), teamSize });
  if (!isPerSeat && seats === 1) return i18n.t('space.plans.flatPrice');
  return describePriceBasis(option);
}

/** Accompanies the team total, such as "for 6 people" or "Office for 8". */
export function describeTeamTotal(option: PricedOption, teamSize: number): string {
  if (option.isPerSeat) return i18n.t('space.plans.forTeam', { people: formatPeopleCount(teamSize) });
  return describeTeamFit(option, teamSize);
}
