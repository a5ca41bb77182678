import { z } from 'zod';

import { i18n } from '@/i18n';
import { formatInr, parseInrAmount } from '@/utils/currency';

import type { SearchFilters } from './searchFilters';

const MAX_BUDGET_INR = 1_000_000_000;

export interface FilterFormValues extends Omit<SearchFilters, 'budgetMinInr' | 'budgetMaxInr'> {
  budgetMin: string;
  budgetMax: string;
}

const amountSchema = z
  .string()
  .trim()
  .transform((text): unknown => (text === '' ? undefined : parseInrAmount(text)))
  .pipe(
    z
      .number({ error: () => i18n.t('discovery.filters.invalidAmount') })
      .max(MAX_BUDGET_INR, {
        error: () => i18n.t('discovery.filters.amountTooLarge', { max: formatInr(MAX_BUDGET_INR) }),
      })
      .optional(),
  );

/** The budget is the only free text in the form: the other controls emit only valid values. */
const budgetSchema = z
  .object({ budgetMin: amountSchema, budgetMax: amountSchema })
  .refine(({ budgetMin = 0, budgetMax = Infinity }) => budgetMin <= budgetMax, {
    path: ['budgetMax'],
    error: () => i18n.t('discovery.filters.maximumBelowMinimum'),
  });

export function validateFilterForm(
  values: FilterFormValues,
): { fields: { budgetMin?: string; budgetMax?: string } } | undefined {
  const { error } = budgetSchema.safeParse(values);
  if (!error) return undefined;

  const { budgetMin, budgetMax } = z.flattenError(error).fieldErrors;
  return { fields: { budgetMin: budgetMin?.[0], budgetMax: budgetMax?.[0] } };
}

/** Returns null when `values` is invalid. */
export function parseFilterForm(values: FilterFormValues): SearchFilters | null {
  const { budgetMin, budgetMax, ...filters } = values;
  const { data: budget } = budgetSchema.safeParse({ budgetMin, budgetMax });
  return budget ? { ...filters, budgetMinInr: budget.budgetMin, budgetMaxInr: budget.budgetMax } : null;
}

export function buildFilterFormValues({
  budgetMinInr,
  budgetMaxInr,
  ...filters
}: SearchFilters): FilterFormValues {
  return {
    ...filters,
    budgetMin: budgetMinInr === undefined ? '' : formatInr(budgetMinInr),
    budgetMax: budgetMaxInr === undefined ? '' : formatInr(budgetMaxInr),
  };
}
