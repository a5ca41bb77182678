import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { colors, radii, spacing } from '@/theme';
import { formatPhoneNumber } from '@/utils/phone';
import { joinLabels, preventLineBreaks } from '@/utils/text';

const MAX_LARGE_NAME_LENGTH = 22;

export function ProfileSummary({ user }: { user: Schema<'User'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contact = user.phone ? preventLineBreaks(formatPhoneNumber(user.phone)) : user.email;
  const hasLongName = user.name.length > MAX_LARGE_NAME_LENGTH;

  function openEditor(): void {
    navigation.navigate('EditProfile');
  }

  return (
    <View style={styles.header}>
      <Avatar name={user.name} size={hasLongName ? 'regular' : 'large'} background="accent" />
      <Pressable accessible={false} tabIndex={-1} onPress={openEditor} style={styles.text}>
        <Typography
          variant={hasLongName ? 'bodyStrong' : 'title'}
          color="textOnPrimary"
          role="heading"
          numberOfLines={2}
        >
          {user.name || t('profile.unnamed')}
        </Typography>
        <Typography variant="small" color="textOnPrimarySecondary" numberOfLines={3}>
          {joinLabels([user.company, contact].filter((label) => label !== null))}
        </Typography>
      </Pressable>
      <IconButton
        icon="create-outline"
        variant="onPrimary"
        accessibilityLabel={t('profile.edit.title')}
        onPress={openEditor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.primary,
  },
  text: { flex: 1 },
});
