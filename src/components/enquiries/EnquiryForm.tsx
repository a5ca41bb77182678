import { useStore } from '@tanstack/react-form';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import type { Schema } from '@/api/types';
import { DiscardChangesSheet } from '@/components/app/DiscardChangesSheet';
import { ErrorNotice } from '@/components/app/ErrorNotice';
import { OfflineNotice } from '@/components/app/OfflineNotice';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Notice } from '@/components/ui/Notice';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';
import { useEnquiryForm } from '@/hooks/enquiries/useEnquiryForm';
import { useEstimate } from '@/hooks/enquiries/useEstimate';
import { showToast } from '@/store/toast.store';
import { MAX_ENQUIRY_MESSAGE_LENGTH, type EnquiryFormValues } from '@/utils/enquiries/enquirySchema';
import { findPlanOption } from '@/utils/spaces/planOptions';

import { EnquiryTextField } from './EnquiryTextField';
import { EstimateSummary } from './EstimateSummary';
import { OpenEnquiryNotice } from './OpenEnquiryNotice';
import { PlanOptionFields } from './PlanOptionFields';
import { QuantityFields } from './QuantityFields';
import { StartDateField } from './StartDateField';

const TEXT_FIELDS = ['message', 'contactName', 'contactPhone'] as const;

interface EnquiryFormProps {
  space: Schema<'SpaceDetail'>;
  /** Read once, on mount. */
  initialValues: EnquiryFormValues;
  /** Called once the content is in a new enquiry, or in the draft of an open one. */
  onComplete: () => void;
}

export function EnquiryForm({ space, initialValues, onComplete }: EnquiryFormProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const requireSignIn = useRequireSignIn();
  const nameInputRef = useRef<TextInput>(null);
  const phoneInputRef = useRef<TextInput>(null);

  const [defaultValues] = useState(initialValues);
  const { form, submitError } = useEnquiryForm(space, defaultValues, onComplete);
  const values = useStore(form.store, (state) => state.values);
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);

  const { plan, planOptionId, teamSize, duration } = values;
  const estimateQuery = useEstimate(space.id, { plan, planOptionId, teamSize, duration });
  const estimate = estimateQuery.data;
  const undersizedOffice =
    estimate?.totalInr === null ? findPlanOption(space, estimate.planOptionId) : undefined;

  /** On a small phone the invalid field can be out of view. */
  function reportInvalidField(): void {
    if (!form.getFieldMeta('contactName')?.isValid) nameInputRef.current?.focus();
    else if (!form.getFieldMeta('contactPhone')?.isValid) phoneInputRef.current?.focus();
    else showToast({ message: t('enquiry.form.invalid') });
  }

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    // handleSubmit stops at any error left by the server, so validation has to clear those first.
    await form.validate('change');
    await form.handleSubmit();
    if (!form.state.isFormValid) reportInvalidField();
  }

  const footer = (
    <>
      {isOffline ? (
        <OfflineNotice message={t('enquiry.form.offline')} />
      ) : (
        <ErrorNotice error={submitError} />
      )}
      <EstimateSummary estimateQuery={estimateQuery} />
      <Button
        label={t('enquiry.form.submit')}
        isBusy={isSubmitting}
        isDisabled={isOffline || space.status !== 'live'}
        onPress={() =>
          requireSignIn({ title: t('enquiry.signInTitle', { spaceName: space.name }) }, submitForm)
        }
      />
    </>
  );

  return (
    <>
      <FormScrollView footer={footer}>
        {space.status !== 'live' && <Notice tone="neutral" message={t('errors.codes.space_unavailable')} />}
        <PlanOptionFields form={form} space={space} />
        <OpenEnquiryNotice space={space} planOptionId={planOptionId} />
        <QuantityFields form={form} />
        {undersizedOffice && (
          <Notice
            tone="warning"
            message={t('enquiry.form.undersizedOffice', { seats: undersizedOffice.seats })}
          />
        )}
        <StartDateField form={form} />
        <EnquiryTextField
          form={form}
          name="message"
          placeholder={t('enquiry.form.messagePlaceholder')}
          characterLimit={MAX_ENQUIRY_MESSAGE_LENGTH}
          multiline
        />
        <EnquiryTextField
          ref={nameInputRef}
          form={form}
          name="contactName"
          placeholder={t('common.placeholders.name')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => phoneInputRef.current?.focus()}
        />
        <EnquiryTextField
          ref={phoneInputRef}
          form={form}
          name="contactPhone"
          placeholder={t('common.placeholders.phone')}
          autoComplete="tel"
          inputMode="tel"
        />
      </FormScrollView>
      <DiscardChangesSheet
        hasChanges={TEXT_FIELDS.some((name) => values[name] !== defaultValues[name])}
        isSubmitting={isSubmitting}
        title={t('enquiry.form.discard.title')}
        message={t('enquiry.form.discard.message')}
      />
    </>
  );
}
