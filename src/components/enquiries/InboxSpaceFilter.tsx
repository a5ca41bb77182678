import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schema } from '@/api/types';
import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SearchField } from '@/components/ui/SearchField';
import { Typography } from '@/components/ui/Typography';
import { useInboxSpaces } from '@/hooks/enquiries/useEnquiries';

const MIN_SEARCHABLE_SPACE_COUNT = 8;

interface InboxSpaceFilterProps {
  spaceId: string | undefined;
  onChange: (spaceId: string | undefined) => void;
}

function matchesQuery({ name, locality }: Schema<'InboxSpace'>, query: string): boolean {
  const searchableText = `${name} ${locality}`.toLowerCase();
  const words = query.toLowerCase().split(/[\s,]+/);
  return words.every((word) => searchableText.includes(word));
}

export function InboxSpaceFilter({ spaceId, onChange }: InboxSpaceFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: spaces = [] } = useInboxSpaces();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [query, setQuery] = useState('');

  function showSheet(): void {
    setQuery('');
    setIsSheetVisible(true);
  }

  if (spaces.length < 2 && spaceId === undefined) return null;

  const spaceName = spaces.find((space) => space.id === spaceId)?.name ?? t('enquiry.list.allSpaces');
  const matchingSpaces = spaces.filter((space) => matchesQuery(space, query));
  const spaceOptions = matchingSpaces.map(({ id, name, locality }) => ({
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
        onPress={showSheet}
        style={styles.chip}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('enquiry.list.spaceFilter')}
        options={[{ value: undefined, label: t('enquiry.list.allSpaces') }, ...spaceOptions]}
        value={spaceId}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      >
        {spaces.length >= MIN_SEARCHABLE_SPACE_COUNT && (
          <SearchField value={query} onChangeText={setQuery} placeholder={t('enquiry.list.spaceSearch')} />
        )}
        {matchingSpaces.length === 0 && (
          <Typography color="textSecondary">{t('enquiry.list.noMatchingSpace')}</Typography>
        )}
      </OptionSheet>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '48%' },
});
