import { useNavigation } from '@react-navigation/native';
import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { Schema } from '@/api/types';
import { DiscardChangesSheet } from '@/components/app/DiscardChangesSheet';
import { ErrorNotice } from '@/components/app/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { TextField } from '@/components/ui/TextField';
import { Typography } from '@/components/ui/Typography';
import { useUpdateProfile } from '@/hooks/profile/useProfile';
import { showToast } from '@/store/toast.store';
import {
  buildProfileFormValues,
  createProfileSchema,
  type ProfileFormValues,
} from '@/utils/account/profileSchema';
import { triggerLightHaptic } from '@/utils/haptics';

const NEXT_FIELD_PROPS: TextInputProps = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

const FIELDS: { name: keyof ProfileFormValues; inputProps: Omit<TextInputProps, 'style'> }[] = [
  { name: 'name', inputProps: { ...NEXT_FIELD_PROPS, autoComplete: 'name', autoCapitalize: 'words' } },
  {
    name: 'company',
    inputProps: { ...NEXT_FIELD_PROPS, autoComplete: 'organization', autoCapitalize: 'words' },
  },
  { name: 'phone', inputProps: { autoComplete: 'tel', inputMode: 'tel', enterKeyHint: 'done' } },
];

export function ProfileForm({ user }: { user: Schema<'User'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: updateProfile, isPending, isSuccess, error } = useUpdateProfile();
  const schema = createProfileSchema();
  const form = useForm({
    defaultValues: buildProfileFormValues(user),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => updateProfile(schema.parse(value)),
  });
  const hasChanges = useStore(form.store, (state) => !state.isDefaultValue);

  // An effect runs after the render that turns DiscardChangesSheet off; a mutation callback runs before it.
  useEffect(() => {
    if (!isSuccess) return;
    triggerLightHaptic();
    showToast({ message: t('profile.edit.saved') });
    navigation.goBack();
  }, [isSuccess, navigation, t]);

  return (
    <>
      <FormScrollView
        footerVariant="plain"
        footer={
          <>
            <ErrorNotice error={error} />
            <Button label={t('common.save')} isBusy={isPending} onPress={() => void form.handleSubmit()} />
          </>
        }
      >
        {FIELDS.map(({ name, inputProps }) => (
          <form.Field key={name} name={name}>
            {(field) => (
              <TextField
                {...inputProps}
                label={t(`profile.edit.${name}`)}
                placeholder={t(`common.placeholders.${name}`)}
                value={field.state.value}
                error={field.state.meta.errors[0]?.message}
                onChangeText={field.handleChange}
              />
            )}
          </form.Field>
        ))}
        <Typography variant="small" color="textSecondary">
          {t('profile.edit.note')}
        </Typography>
      </FormScrollView>
      <DiscardChangesSheet
        hasChanges={hasChanges && !isSuccess}
        isSubmitting={isPending}
        title={t('profile.edit.discard.title')}
        message={t('profile.edit.discard.message')}
      />
    </>
  );
}
