import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ChatBubble } from '@/components/ui/ChatBubble';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';
import { listCriteriaLabels } from '@/utils/search/assistantCriteria';

import type { TurnProps } from './assistantProps';
import { RelaxationButtons } from './RelaxationButtons';
import { Shortlist } from './Shortlist';

export function TurnView({ turn, canAsk, onAsk }: TurnProps): ReactElement {
  const { t } = useTranslation();
  const labels = listCriteriaLabels(turn);

  return (
    <View testID="assistant-turn" style={styles.turn}>
      <ChatBubble direction="outgoing" text={turn.input} />
      <View
        accessible
        role="group"
        aria-label={t('assistant.criteria', { criteria: labels.join(', ') })}
        style={styles.criteria}
      >
        {labels.map((label) => (
          <Badge key={label} label={label} />
        ))}
      </View>
      <Typography>{turn.summary}</Typography>
      {turn.results.length > 0 ? (
        <Shortlist turn={turn} />
      ) : (
        <RelaxationButtons turn={turn} canAsk={canAsk} onAsk={onAsk} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  turn: { gap: spacing.sm },
  criteria: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
