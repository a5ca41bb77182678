import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { Typography } from './Typography';

/** Left edge of the label in a ListRow that has an icon. */
const DIVIDER_INSET = 48;

interface ListSectionProps {
  title?: string;
  children: ReactNode;
}

export function ListSection({ title, children }: ListSectionProps): ReactElement {
  // toArray drops null and false children, so a conditional row leaves no stray divider.
  const rows = Children.toArray(children);

  return (
    <View style={styles.section}>
      {title ? (
        <Typography variant="smallStrong" color="textSecondary" role="heading">
          {title}
        </Typography>
      ) : null}
      <Card style={styles.card}>
        {Children.map(rows, (row, index) => (
          <>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { padding: 0 },
  divider: { marginLeft: DIVIDER_INSET },
});
