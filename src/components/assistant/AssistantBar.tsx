import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { Touchable } from '@/components/ui/Touchable';
import { usePermission } from '@/hooks/app/usePermission';
import { usePlatformServices } from '@/platform';
import { colors, radii, sizes, spacing } from '@/theme';

export function AssistantBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permission } = usePermission(usePlatformServices().audioRecorder);

  return (
    <Touchable onPress={() => navigation.navigate('Tabs', { screen: 'Assistant' })} style={styles.bar}>
      <Icon name="sparkles" size={22} color="accent" />
      <TitleBlock
        variant="bodyStrong"
        title={t('assistant.bar.title')}
        subtitle={t('assistant.bar.example')}
      />
      <View style={styles.action}>
        <Icon name={permission === 'denied' ? 'arrow-forward' : 'mic'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  action: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
});
