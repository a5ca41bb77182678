import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { Typography } from '@/components/ui/Typography';
import type { EstimateResult } from '@/hooks/enquiries/useEstimate';
import { spacing } from '@/theme';
import { formatInr } from '@/utils/currency';
import { formatDuration } from '@/utils/enquiries/enquiryLabels';

export function EstimateSummary({
  estimateQuery,
}: {
  estimateQuery: UseQueryResult<EstimateResult>;
}): ReactElement {
  const { t } = useTranslation();
  const { data: estimate, isPending, isPlaceholderData } = estimateQuery;

  function describeEstimate(): string {
    if (!estimate) return t(isPending ? 'enquiry.estimate.calculating' : 'enquiry.estimate.unavailable');
    if (estimate.subtotalInr === null) return t('enquiry.estimate.onRequest');

    return t(estimate.gstInr === 0 ? 'enquiry.estimate.gstIncluded' : 'enquiry.estimate.plusGst', {
      price: formatInr(estimate.subtotalInr / estimate.duration),
      duration: formatDuration(estimate),
    });
  }

  return (
    <View accessible aria-live="polite">
      <View style={styles.row}>
        <Typography variant="bodyStrong" style={styles.title}>
          {t('enquiry.estimate.title')}
        </Typography>
        {isPending && <Skeleton width={84} height={20} />}
        {estimate && estimate.totalInr !== null && (
          <Typography variant="heading" color={isPlaceholderData ? 'textSecondary' : 'primary'}>
            {formatInr(estimate.totalInr)}
          </Typography>
        )}
      </View>
      <Typography variant="small" color="textSecondary">
        {describeEstimate()}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 26 },
  title: { flex: 1 },
});
