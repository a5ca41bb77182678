import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii } from '@/theme';

import { Card } from './Card';
import { Touchable } from './Touchable';

interface PressableCardProps {
  children: ReactNode;
  onPress: () => void;
  /** Replaces the card's text as its accessible name. */
  accessibilityLabel?: string;
  /** Controls rendered as siblings of the pressable area; screen readers cannot reach nested ones. */
  overlay?: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

export function PressableCard({
  children,
  onPress,
  accessibilityLabel,
  overlay,
  style,
  contentStyle,
  testID,
}: PressableCardProps): ReactElement {
  return (
    <Card style={[styles.card, style]} testID={testID}>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => onPress()}
        style={[styles.content, contentStyle]}
      >
        {children}
      </Touchable>
      {overlay}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { borderRadius: radii.card, overflow: 'hidden' },
});
