import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BottomInset } from '@/components/ui/BottomInset';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { useLocateCity } from '@/hooks/cities/useLocateCity';
import { selectCity } from '@/store/search.store';
import { colors, spacing } from '@/theme';

import onboardingPhoto from '../../../assets/onboarding.webp';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locateCity, isLocating } = useLocateCity({
    onFound: selectCity,
    onFailure: (reason) => navigation.navigate('CityList', { locationFailureReason: reason }),
  });

  return (
    <Screen background="primary" edges={[]}>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View aria-hidden style={styles.hero}>
          <Image source={onboardingPhoto} accessibilityLabel="" style={StyleSheet.absoluteFill} />
          <LinearGradient
            colors={[colors.backdrop, colors.primaryTransparent, colors.primaryTransparent, colors.primary]}
            locations={[0, 0.3, 0.55, 0.94]}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View style={styles.content}>
          <View style={styles.brand}>
            <Logo />
            <Typography variant="title" color="textOnPrimary">
              {t('common.appName')}
            </Typography>
          </View>
          <Typography variant="display" color="textOnPrimary" role="heading">
            {t('discovery.onboarding.title')}
          </Typography>
          <Typography color="textOnPrimarySecondary" style={styles.message}>
            {t('discovery.onboarding.message')}
          </Typography>
          <Button
            variant="accent"
            icon="navigate"
            label={t('discovery.useMyLocation')}
            isBusy={isLocating}
            onPress={locateCity}
          />
          <Button
            variant="outlineOnPrimary"
            label={t('discovery.onboarding.chooseCity')}
            onPress={() => navigation.navigate('CityList')}
          />
          <Typography variant="caption" color="textOnPrimarySecondary" align="center">
            {t('discovery.onboarding.locationReason')}
          </Typography>
        </View>
        <BottomInset />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  hero: { flexGrow: 1, minHeight: 220, marginBottom: -spacing.xxxl },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { marginBottom: spacing.md },
});
