import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schema } from '@/api/types';
import { EnquiryStatusBadge } from '@/components/enquiries/EnquiryStatusBadge';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { spacing } from '@/theme';

import { CloseEnquiryForm } from './CloseEnquiryForm';
import { ThreadMenu } from './ThreadMenu';

export function SeekerThreadHeader({ enquiry }: { enquiry: Schema<'Enquiry'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // One sheet shows both steps, because iOS cannot present a sheet while another is closing.
  const [sheetStep, setSheetStep] = useState<'menu' | 'close'>('menu');
  const { name, locality, cityName } = enquiry.space;

  function showMenu(): void {
    setSheetStep('menu');
    setIsSheetVisible(true);
  }

  function hideSheet(): void {
    setIsSheetVisible(false);
  }

  return (
    <>
      <ScreenHeader
        variant="surface"
        title={name}
        subtitle={t('thread.seekerSubtitle', { locality, cityName })}
        onBack={navigation.goBack}
        trailing={
          <>
            <EnquiryStatusBadge enquiry={enquiry} />
            <IconButton
              icon="ellipsis-vertical"
              size="small"
              accessibilityLabel={t('thread.menu')}
              onPress={showMenu}
              style={styles.menuButton}
            />
          </>
        }
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t(sheetStep === 'menu' ? 'thread.menu' : 'thread.close.title')}
        onClose={hideSheet}
      >
        {sheetStep === 'menu' ? (
          <ThreadMenu enquiry={enquiry} onDismiss={hideSheet} onCloseEnquiry={() => setSheetStep('close')} />
        ) : (
          <CloseEnquiryForm enquiry={enquiry} onFinish={hideSheet} />
        )}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginLeft: -spacing.xs, marginRight: -spacing.md },
});
