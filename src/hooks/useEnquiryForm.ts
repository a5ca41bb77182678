import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm, type AnyFormApi, type ReactFormExtendedApi } from '@tanstack/react-form';

import { hasErrorCode } from '@/api/errors';
import type { Schema } from '@/api/types';
import { i18n } from '@/i18n';
import { appendToDraft } from '@/store/draft.store';
import { showToast } from '@/store/toast.store';
import { buildDuplicateDraft } from '@/utils/duplicateDraft';
import { createEnquirySchema, type EnquiryFormValues, type EnquirySchema } from '@/utils/enquirySchema';
import { triggerLightHaptic } from '@/utils/haptics';

import { useCreateEnquiry } from './useCreateEnquiry';
import { prefetchEnquiry } from './useEnquiry';

const REQUEST_FIELDS = [
  'planOptionId',
  'teamSize',
  'duration',
  'startDate',
  'message',
  'contactName',
  'contactPhone',
] as const;

type Unused = undefined;

/** TanStack Form takes one type parameter per validator; this form has only `onChange`. */
export type EnquiryFormApi = ReactFormExtendedApi<
  EnquiryFormValues,
  Unused,
  EnquirySchema,
  Unused,
  Unused,
  Unused,
  Unused,
  Unused,
  Unused,
  Unused,
  Unused,
  unknown
>;

interface EnquiryFormState {
  form: EnquiryFormApi;
  submitError: Error | null;
}

/** The form clears an `onServer` error when its field changes, and on the next submit. */
function setServerErrors(form: AnyFormApi, fieldErrors: Record<string, string> = {}): void {
  for (const name of REQUEST_FIELDS.filter((field) => field in fieldErrors)) {
    const onServer = { message: i18n.t(`enquiry.errors.${name}`) };
    form.setFieldMeta(name, (meta) => ({ ...meta, errorMap: { ...meta.errorMap, onServer } }));
  }
}

export function useEnquiryForm(
  space: Schema<'SpaceDetail'>,
  defaultValues: EnquiryFormValues,
): EnquiryFormState {
  const navigation = useNavigation();
  const createMutation = useCreateEnquiry();
  const schema = createEnquirySchema(space);

  async function continueOpenEnquiry(enquiryId: string, values: EnquiryFormValues): Promise<void> {
    appendToDraft(enquiryId, buildDuplicateDraft(values, await prefetchEnquiry(enquiryId)));
    navigation.dispatch(StackActions.replace('EnquiryThread', { enquiryId }));
    showToast({ message: i18n.t('errors.codes.duplicate_enquiry') });
  }

  async function submitValues(values: EnquiryFormValues, formApi: AnyFormApi): Promise<void> {
    const { plan, ...request } = values;
    try {
      const enquiry = await createMutation.mutateAsync({ ...request, spaceId: space.id });
      triggerLightHaptic();
      navigation.dispatch(StackActions.replace('EnquirySent', { enquiryId: enquiry.id }));
    } catch (error) {
      await handleSubmitError(error, values, formApi);
    }
  }

  /** Any other failure needs no more than `submitError`. */
  async function handleSubmitError(
    error: unknown,
    values: EnquiryFormValues,
    formApi: AnyFormApi,
  ): Promise<void> {
    if (hasErrorCode(error, 'validation_failed')) setServerErrors(formApi, error.fieldErrors);
    if (hasErrorCode(error, 'duplicate_enquiry') && error.enquiryId) {
      await continueOpenEnquiry(error.enquiryId, values);
    }
  }

  const form: EnquiryFormApi = useForm({
    defaultValues,
    validators: { onChange: schema },
    canSubmitWhenInvalid: true,
    onSubmit: ({ value, formApi }) => submitValues(schema.parse(value), formApi),
  });

  const isDuplicate = hasErrorCode(createMutation.error, 'duplicate_enquiry');
  return { form, submitError: isDuplicate ? null : createMutation.error };
}
