import { useField, useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { EnquiryFormApi } from '@/hooks/enquiries/useEnquiryForm';

interface EnquiryTextFieldProps extends Omit<TextFieldProps, 'label' | 'value'> {
  form: EnquiryFormApi;
  name: 'message' | 'contactName' | 'contactPhone';
}

export function EnquiryTextField({ form, name, ...inputProps }: EnquiryTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const field = useField({ form, name });
  const hasSubmitted = useStore(form.store, (state) => state.submissionAttempts > 0);
  const { isBlurred, errors } = field.state.meta;

  return (
    <TextField
      label={t(`enquiry.form.${name}`)}
      value={field.state.value}
      onChangeText={field.handleChange}
      onBlur={field.handleBlur}
      // Text that is still being typed is not yet an error.
      error={isBlurred || hasSubmitted ? errors[0]?.message : undefined}
      {...inputProps}
    />
  );
}
