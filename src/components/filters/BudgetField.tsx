import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { formatInr, parseInrAmount } from '@/utils/currency';

interface BudgetFieldProps {
  label: string;
  value: string;
  error?: string;
  onChange: (text: string) => void;
}

export function BudgetField({ label, value, error, onChange }: BudgetFieldProps): ReactElement {
  const { t } = useTranslation();

  function formatAmount(): void {
    const amountInr = parseInrAmount(value);
    if (amountInr !== null) onChange(formatInr(amountInr));
  }

  return (
    <TextField
      label={label}
      value={value}
      error={error}
      placeholder={t('discovery.filters.any')}
      inputMode="numeric"
      selectTextOnFocus
      onChangeText={onChange}
      onBlur={formatAmount}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
