import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { BottomSheet } from './BottomSheet';
import { RadioRow } from './RadioRow';

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onSelect: (value: Value) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
  /** Content above the options. */
  children?: ReactNode;
}

export function OptionSheet<Value extends string | number | null | undefined>({
  isVisible,
  title,
  options,
  value,
  onSelect,
  onClose,
  children,
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(nextValue: Value): void {
    onSelect(nextValue);
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      {children}
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
