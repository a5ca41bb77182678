import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { Typography } from '@/components/ui/Typography';
import { radii, spacing, tones, type Tone } from '@/theme';
import { formatTime } from '@/utils/date';
import { getCounterpartName } from '@/utils/enquiries/enquiryLabels';
import { joinLabels } from '@/utils/text';

const EVENT_TONES: Record<Schema<'EnquiryMessage'>['kind'], Tone> = {
  message: 'neutral',
  created: 'brand',
  closed: 'neutral',
  reopened: 'brand',
  expired: 'danger',
};

interface ThreadEventProps {
  /** A status event, or a message whose text was erased. */
  event: Schema<'EnquiryMessage'>;
  enquiry: Schema<'Enquiry'>;
}

export function ThreadEvent({ event, enquiry }: ThreadEventProps): ReactElement {
  const { t } = useTranslation();
  const { text, fill } = tones[EVENT_TONES[event.kind]];

  function describeEvent(): string {
    if (event.kind === 'message') return t('thread.erasedMessage');
    if (event.kind === 'expired') return t('thread.events.expired');

    const actor = event.senderRole === enquiry.viewerRole ? 'own' : 'counterpart';
    const description = t(`thread.events.${event.kind}.${actor}`, { name: getCounterpartName(enquiry) });
    return joinLabels([description, formatTime(event.createdAt)]);
  }

  return (
    <View testID="thread-event" style={[styles.event, { backgroundColor: fill }]}>
      <Typography variant="caption" color={text} align="center">
        {describeEvent()}
      </Typography>
      {event.body !== '' && (
        <Typography variant="small" align="center" selectable>
          {t('thread.events.reason', { reason: event.body })}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  event: {
    alignSelf: 'center',
    maxWidth: '100%',
    gap: 2,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.button,
  },
});
