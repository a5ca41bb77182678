import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useInboxSpaces } from '@/hooks/useEnquiries';

interface InboxSpaceFilterProps {
  spaceId: string | undefined;
  onChange: (spaceId: string | undefined) => void;
}

export function InboxSpaceFilter({ spaceId, onChange }: InboxSpaceFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: spaces = [] } = useInboxSpaces();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (spaces.length < 2 && spaceId === undefined) return null;

  const spaceName = spaces.find((space) => space.id === spaceId)?.name ?? t('enquiry.list.allSpaces');
  const spaceOptions = spaces.map(({ id, name, locality }) => ({
    value: id,
    label: name,
    description: locality,
  }));

  return (
    <>
      <Chip
        label={spaceName}
        accessibilityLabel={t('enquiry.list.spaceFilterWithValue', { spaceName })}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetVisible(true)}
        style={styles.chip}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('enquiry.list.spaceFilter')}
        options={[{ value: undefined, label: t('enquiry.list.allSpaces') }, ...spaceOptions]}
        value={spaceId}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '48%' },
});
