import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getPlanLabel } from '@/utils/spaces/spaceLabels';

import { PLANS } from './spaceAttributes';

export interface PlanToggleProps {
  value: Schema<'Plan'>;
  onChange: (plan: Schema<'Plan'>) => void;
  variant?: 'light' | 'onPrimary';
  isFullWidth?: boolean;
}

export function PlanToggle(props: PlanToggleProps): ReactElement {
  const { t } = useTranslation();
  const options = PLANS.map((plan) => ({ value: plan, label: getPlanLabel(plan) }));

  return <SegmentedControl options={options} accessibilityLabel={t('discovery.plan')} {...props} />;
}
