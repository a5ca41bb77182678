import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { Notice } from '@/components/ui/Notice';
import { RatingLabel } from '@/components/ui/RatingLabel';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';
import { describeReplyTime, formatReplyDuration } from '@/utils/spaces/replyTime';
import { formatDistance, formatTypeAndLocality } from '@/utils/spaces/spaceLabels';
import { joinLabels, preventLineBreaks } from '@/utils/text';

import { AttributeTile } from './AttributeTile';

interface SpaceOverviewProps {
  space: Schema<'SpaceSummary'>;
  detail: Schema<'SpaceDetail'> | undefined;
}

function CapacityTile({ space }: { space: Schema<'SpaceSummary'> }): ReactElement {
  const { t } = useTranslation();

  if (space.type === 'virtual_office') {
    return (
      <AttributeTile
        icon="people-outline"
        value={t('space.attributes.anyTeam')}
        caption={t('space.attributes.addressOnly')}
      />
    );
  }
  return (
    <AttributeTile
      icon="people-outline"
      value={t('space.attributes.capacity', { capacity: space.capacityMax })}
      caption={t('space.attributes.capacityUnit', { count: space.capacityMax })}
    />
  );
}

/** `hours` is free text. What follows its first comma, usually the days, is the caption. */
function HoursTile({ hours }: { hours: string }): ReactElement {
  const { t } = useTranslation();
  const [times = hours, ...days] = hours.split(/,\s*/);

  return (
    <AttributeTile
      icon="time-outline"
      value={times.replace(/\d [ap]m/gi, preventLineBreaks)}
      caption={days.join(', ') || t('space.attributes.openingHours')}
    />
  );
}

export function SpaceOverview({ space, detail }: SpaceOverviewProps): ReactElement {
  const { t } = useTranslation();
  const hasDefaultReplyTime = detail?.medianReplyHours === null;

  return (
    <View style={styles.overview}>
      <View>
        <View style={styles.titleRow}>
          <TitleBlock title={space.name} variant="title" isHeading />
          <RatingLabel ratingAvg={space.ratingAvg} ratingCount={space.ratingCount} />
        </View>
        <Typography variant="small" color="textSecondary">
          {joinLabels([formatTypeAndLocality(space), formatDistance(space)])}
        </Typography>
      </View>
      <View style={styles.tiles}>
        <CapacityTile space={space} />
        <HoursTile hours={detail?.hours ?? t('space.attributes.notLoaded')} />
        {!hasDefaultReplyTime && (
          <AttributeTile
            icon="flash-outline"
            value={detail ? formatReplyDuration(detail.medianReplyHours) : t('space.attributes.notLoaded')}
            caption={t('space.attributes.typicalReply')}
          />
        )}
      </View>
      {hasDefaultReplyTime && <Notice icon="flash-outline" message={describeReplyTime(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tiles: { flexDirection: 'row', gap: spacing.sm },
});
