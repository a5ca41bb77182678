import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { Schema } from '@/api/types';
import { SaveButton } from '@/components/saved/SaveButton';
import { IconButton } from '@/components/ui/IconButton';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { colors, durationsMs, spacing } from '@/theme';

import { shareSpace } from './spaceActions';

export const DETAIL_HEADER_HEIGHT = 56;

interface DetailHeaderProps {
  space: Schema<'SpaceSummary'>;
  /** False while the header is over the photo. */
  isSolid: boolean;
  topInset: number;
}

export function DetailHeader({ space, isSolid, topInset }: DetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const variant = isSolid ? 'plain' : 'floating';
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSolid ? 1 : 0, { duration: durationsMs.transition }),
  }));

  return (
    <View testID="detail-header" style={[styles.header, { paddingTop: topInset }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.surface, opacityStyle]} />
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('common.back')}
          variant={variant}
          onPress={navigation.goBack}
        />
        <TitleBlock title={isSolid ? space.name : undefined} variant="heading" numberOfLines={1} />
        <IconButton
          icon="share-outline"
          accessibilityLabel={t('space.share')}
          variant={variant}
          onPress={() => shareSpace(space)}
        />
        <SaveButton space={space} variant={variant} size="regular" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  surface: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: DETAIL_HEADER_HEIGHT,
    paddingHorizontal: spacing.md,
  },
});
