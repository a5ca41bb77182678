import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE_TYPE_ICONS } from '@/components/spaces/spaceAttributes';
import { ArchIllustration } from '@/components/ui/ArchIllustration';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Typography } from '@/components/ui/Typography';
import { useSelectedCity } from '@/store/search.store';
import { spacing } from '@/theme';

import type { AskProps } from './assistantProps';

const EXAMPLES = [
  { name: 'cabin', icon: SPACE_TYPE_ICONS.private_office },
  { name: 'hotDesk', icon: SPACE_TYPE_ICONS.hot_desk },
  { name: 'team', icon: SPACE_TYPE_ICONS.managed_office },
  { name: 'address', icon: SPACE_TYPE_ICONS.virtual_office },
] as const;

export function AssistantIntro({ canAsk, onAsk }: AskProps): ReactElement {
  const { t } = useTranslation();
  const city = useSelectedCity();

  return (
    <View style={styles.intro}>
      <ArchIllustration icon="sparkles" badgeIcon="search" />
      <View style={styles.text}>
        <Typography variant="title" role="heading" align="center">
          {t('assistant.intro.title')}
        </Typography>
        <Typography color="textSecondary" align="center">
          {t('assistant.intro.message')}
        </Typography>
      </View>
      <ListSection title={t('assistant.intro.examplesTitle')}>
        {EXAMPLES.map(({ name, icon }) => {
          const text = t(`assistant.intro.examples.${name}`, { city: city.name });
          const askExample = (): void => onAsk({ inputMode: 'text', text });
          return <ListRow key={name} icon={icon} label={text} onPress={canAsk ? askExample : undefined} />;
        })}
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.lg, paddingTop: spacing.md },
  text: { gap: spacing.xs },
});
