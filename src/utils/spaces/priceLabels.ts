import type { Schema } from '@/api/types';
import { i18n } from '@/i18n';
import { formatInr } from '@/utils/currency';

/** The fields that a matched option and a plan option share. */
export type PricedOption = Omit<Schema<'MatchedOption'>, 'planOptionId'>;

/** An office that does not seat the team has no team total, so its own price is shown. */
export function getDisplayedPriceInr({ teamTotalInr, priceInr }: PricedOption): number {
  return teamTotalInr ?? priceInr;
}

export function getPeriodLabel(plan: Schema<'Plan'>): string {
  return i18n.t(`discovery.price.periods.${plan}`);
}

export function getGstLabel(gstIncluded: boolean): string {
  return i18n.t(gstIncluded ? 'discovery.price.gstIncluded' : 'discovery.price.gstExcluded');
}

/** Says what the displayed price pays for, such as "₹8,500 × 6 seats" or "Office for 8". */
export function describePriceBasis({ priceInr, seats, isPerSeat, teamTotalInr }: PricedOption): string {
  if (teamTotalInr === null) return i18n.t('discovery.price.largestOffice', { seats });
  if (seats > 1) return i18n.t('discovery.price.office', { seats });
  if (!isPerSeat) return i18n.t('discovery.price.businessAddress');
  if (teamTotalInr === priceInr) return i18n.t('discovery.price.perSeat');
  return i18n.t('discovery.price.seatMultiple', {
    price: formatInr(priceInr),
    seatCount: teamTotalInr / priceInr,
  });
}
