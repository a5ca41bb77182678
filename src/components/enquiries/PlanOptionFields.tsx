import { useField } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { PlanToggle } from '@/components/spaces/PlanToggle';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';
import type { EnquiryFormApi } from '@/hooks/enquiries/useEnquiryForm';
import { formatInr } from '@/utils/currency';
import { filterOptionsByPlan, findDefaultOption, findPlanOption } from '@/utils/spaces/planOptions';
import { getGstLabel, getPeriodLabel } from '@/utils/spaces/priceLabels';
import { joinLabels } from '@/utils/text';

interface PlanOptionFieldsProps {
  form: EnquiryFormApi;
  space: Schema<'SpaceDetail'>;
}

export function PlanOptionFields({ form, space }: PlanOptionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const planField = useField({ form, name: 'plan' });
  const optionField = useField({ form, name: 'planOptionId' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function formatPrice({ isPerSeat, priceInr, plan }: Schema<'PlanOption'>): string {
    return formatInr(priceInr) + (isPerSeat ? t('discovery.price.units.seat') : getPeriodLabel(plan));
  }

  function describeOption(option: Schema<'PlanOption'>): string {
    const price = `${formatPrice(option)} ${getGstLabel(option.gstIncluded)}`;
    return option.seats > 1
      ? joinLabels([t('enquiry.form.officeSeats', { seats: option.seats }), price])
      : price;
  }

  function changePlan(plan: Schema<'Plan'>): void {
    if (plan === planField.state.value) return;
    const option = findDefaultOption(filterOptionsByPlan(space.planOptions, plan));

    planField.handleChange(plan);
    optionField.handleChange(option?.id ?? '');
    form.setFieldValue('duration', 1);
  }

  const selectedOption = findPlanOption(space, optionField.state.value);

  return (
    <>
      {space.planOptions.some((option) => option.plan !== planField.state.value) && (
        <PlanToggle value={planField.state.value} onChange={changePlan} isFullWidth />
      )}
      <SelectField
        label={t('enquiry.form.option')}
        value={
          selectedOption
            ? joinLabels([selectedOption.label, formatPrice(selectedOption)])
            : t('enquiry.form.optionPlaceholder')
        }
        error={optionField.state.meta.errors[0]?.message}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('enquiry.form.option')}
        options={filterOptionsByPlan(space.planOptions, planField.state.value).map((option) => ({
          value: option.id,
          label: option.label,
          description: describeOption(option),
        }))}
        value={optionField.state.value}
        onSelect={optionField.handleChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
