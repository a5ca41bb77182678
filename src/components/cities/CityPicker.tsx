import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/theme';

import { CityList } from './CityList';

interface CityPickerProps {
  selectedCityId?: string | null;
  onSelect: (city: Schema<'City'>) => void;
  /** Shown beneath the search field while it is blank. */
  children?: ReactNode;
}

export function CityPicker({ selectedCityId, onSelect, children }: CityPickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();

  return (
    <>
      <View style={styles.header}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('discovery.cities.search')}
        />
        {query === '' && children}
      </View>
      <CityList
        query={query}
        selectedCityId={selectedCityId}
        onSelect={onSelect}
        onClearQuery={() => setSearchText('')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
