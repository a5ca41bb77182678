import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { shadows, spacing } from '@/theme';

interface ViewModeButtonProps {
  targetMode: 'list' | 'map';
  onPress: () => void;
}

export function ViewModeButton({ targetMode, onPress }: ViewModeButtonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Chip
      variant="primary"
      size="large"
      icon={targetMode}
      label={t(`discovery.results.viewModes.${targetMode}`)}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', paddingHorizontal: spacing.xl, boxShadow: shadows.floating },
});
