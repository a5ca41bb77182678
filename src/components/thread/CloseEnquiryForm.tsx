import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { ErrorNotice } from '@/components/app/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { Typography } from '@/components/ui/Typography';
import { useCloseEnquiry } from '@/hooks/enquiries/useEnquiry';
import { getCounterpartName } from '@/utils/enquiries/enquiryLabels';

const MAX_REASON_LENGTH = 500;

interface CloseEnquiryFormProps {
  enquiry: Schema<'Enquiry'>;
  /** Called once the enquiry has closed, or when the user keeps it open. */
  onFinish: () => void;
}

export function CloseEnquiryForm({ enquiry, onFinish }: CloseEnquiryFormProps): ReactElement {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const closeMutation = useCloseEnquiry(enquiry.id);

  const isTooLong = reason.length > MAX_REASON_LENGTH;
  const lengthError = t('common.tooLong', { length: reason.length, limit: MAX_REASON_LENGTH });

  return (
    <>
      <Typography color="textSecondary">
        {t(`thread.close.message.${enquiry.viewerRole}`, { name: getCounterpartName(enquiry) })}
      </Typography>
      <TextField
        label={t('thread.close.reason')}
        placeholder={t(`thread.close.reasonPlaceholder.${enquiry.viewerRole}`)}
        value={reason}
        onChangeText={setReason}
        multiline
        characterLimit={MAX_REASON_LENGTH}
        error={isTooLong ? lengthError : undefined}
      />
      <ErrorNotice error={closeMutation.error} />
      <Button
        label={t('thread.close.action')}
        isBusy={closeMutation.isPending}
        isDisabled={isTooLong}
        onPress={() => closeMutation.mutate(reason.trim(), { onSuccess: onFinish })}
      />
      <Button
        label={t('thread.close.cancel')}
        variant="text"
        isDisabled={closeMutation.isPending}
        onPress={onFinish}
      />
    </>
  );
}
