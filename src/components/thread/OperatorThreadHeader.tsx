import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { Schema } from '@/api/types';
import { EnquiryStatusBadge } from '@/components/enquiries/EnquiryStatusBadge';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { showToast } from '@/store/toast.store';
import { getCounterpartName } from '@/utils/enquiries/enquiryLabels';
import { formatPhoneNumber } from '@/utils/phone';

import { CloseEnquiryForm } from './CloseEnquiryForm';

function CallButton({ contactPhone }: { contactPhone: string }): ReactElement {
  const { t } = useTranslation();
  const phoneNumber = formatPhoneNumber(contactPhone);

  function startCall(): void {
    // openURL rejects on a device that has no dialler.
    Linking.openURL(`tel:${contactPhone}`).catch(() =>
      showToast({ message: t('thread.callUnavailable', { phoneNumber }) }),
    );
  }

  return (
    <IconButton
      icon="call"
      variant="tinted"
      accessibilityLabel={t('thread.call', { phoneNumber })}
      onPress={startCall}
    />
  );
}

export function OperatorThreadHeader({ enquiry }: { enquiry: Schema<'Enquiry'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function hideSheet(): void {
    setIsSheetVisible(false);
  }

  return (
    <>
      <ScreenHeader
        variant="surface"
        title={getCounterpartName(enquiry)}
        subtitle={t('thread.operatorSubtitle', { spaceName: enquiry.space.name })}
        onBack={navigation.goBack}
        trailing={
          <>
            {enquiry.contactPhone !== null && <CallButton contactPhone={enquiry.contactPhone} />}
            {enquiry.allowedActions.canClose ? (
              <Chip label={t('common.close')} onPress={() => setIsSheetVisible(true)} />
            ) : (
              <EnquiryStatusBadge enquiry={enquiry} />
            )}
          </>
        }
      />
      <BottomSheet isVisible={isSheetVisible} title={t('thread.close.title')} onClose={hideSheet}>
        <CloseEnquiryForm enquiry={enquiry} onFinish={hideSheet} />
      </BottomSheet>
    </>
  );
}
