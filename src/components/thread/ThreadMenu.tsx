import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenSimilarSpaces } from '@/hooks/search/useOpenSimilarSpaces';
import { spacing } from '@/theme';

interface ThreadMenuProps {
  enquiry: Schema<'Enquiry'>;
  onDismiss: () => void;
  onCloseEnquiry: () => void;
}

export function ThreadMenu({ enquiry, onDismiss, onCloseEnquiry }: ThreadMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSimilarSpaces = useOpenSimilarSpaces(enquiry);
  const { canReview, canClose } = enquiry.allowedActions;

  function openSpaceScreen(name: 'SpaceDetail' | 'ReviewForm'): void {
    navigation.navigate(name, { spaceId: enquiry.space.id });
  }

  function openResults(): void {
    // The sheet would cover the toast of a failure.
    onDismiss();
    openSimilarSpaces();
  }

  return (
    <View style={styles.menu}>
      <ListRow
        icon="business-outline"
        label={t('thread.viewSpace')}
        onPress={() => openSpaceScreen('SpaceDetail')}
      />
      <ListRow icon="search-outline" label={t('thread.similarSpaces')} onPress={openResults} />
      {canReview && (
        <ListRow
          icon="star-outline"
          label={t('review.write')}
          onPress={() => openSpaceScreen('ReviewForm')}
        />
      )}
      {canClose && (
        <ListRow
          icon="close-circle-outline"
          label={t('thread.close.action')}
          isDestructive
          onPress={onCloseEnquiry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the rows' own padding, which aligns their icons with the sheet's title.
  menu: { marginHorizontal: -spacing.lg },
});
