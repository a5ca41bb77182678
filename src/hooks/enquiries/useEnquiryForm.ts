import { useForm, type AnyFormApi, type ReactFormExtendedApi } from '@tanstack/react-form';

import { ApiError, hasErrorCode } from '@/api/errors';
import type { Schema } from '@/api/types';
import { useReplaceScreen } from '@/hooks/app/useReplaceScreen';
import { i18n } from '@/i18n';
import { appendToDraft } from '@/store/draft.store';
import { showToast } from '@/store/toast.store';
import { buildDuplicateDraft } from '@/utils/enquiries/duplicateDraft';
import {
  createEnquirySchema,
  type EnquiryFormValues,
  type EnquirySchema,
} from '@/utils/enquiries/enquirySchema';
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

/** The form clears `onServer` errors on its next validation. */
function setServerErrors(form: AnyFormApi, fieldErrors: Record<string, string> = {}): void {
  const invalidFields = REQUEST_FIELDS.filter((name) => name in fieldErrors);
  const errors = invalidFields.map((name) => [name, { message: i18n.t(`enquiry.errors.${name}`) }]);
  form.setErrorMap({ onServer: { fields: Object.fromEntries(errors) } });
}

export function useEnquiryForm(
  space: Schema<'SpaceDetail'>,
  defaultValues: EnquiryFormValues,
  onComplete: () => void,
): EnquiryFormState {
  const replaceScreen = useReplaceScreen();
  const createMutation = useCreateEnquiry();
  const schema = createEnquirySchema(space);

  async function sendEnquiry(values: EnquiryFormValues): Promise<void> {
    const { plan, ...request } = values;
    const enquiry = await createMutation.mutateAsync({ ...request, spaceId: space.id });
    triggerLightHaptic();
    onComplete();
    replaceScreen('EnquirySent', { enquiryId: enquiry.id });
  }

  async function continueOpenEnquiry(enquiryId: string, values: EnquiryFormValues): Promise<void> {
    appendToDraft(enquiryId, buildDuplicateDraft(values, await prefetchEnquiry(enquiryId)));
    onComplete();
    replaceScreen('EnquiryThread', { enquiryId });
    showToast({ message: i18n.t('errors.codes.duplicate_enquiry') });
  }

  async function handleSendError(
    error: unknown,
    values: EnquiryFormValues,
    formApi: AnyFormApi,
  ): Promise<void> {
    if (!(error instanceof ApiError)) throw error;
    if (error.code === 'duplicate_enquiry' && error.enquiryId) {
      await continueOpenEnquiry(error.enquiryId, values);
    } else {
      setServerErrors(formApi, error.fieldErrors);
    }
  }

  const form: EnquiryFormApi = useForm({
    defaultValues,
    validators: { onChange: schema },
    canSubmitWhenInvalid: true,
    onSubmit: ({ value, formApi }) => {
      const values = schema.parse(value);
      return sendEnquiry(values).catch((error: unknown) => handleSendError(error, values, formApi));
    },
  });

  const isDuplicate = hasErrorCode(createMutation.error, 'duplicate_enquiry');
  return { form, submitError: isDuplicate ? null : createMutation.error };
}
