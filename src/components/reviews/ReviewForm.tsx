import { useNavigation } from '@react-navigation/native';
import { useField, useForm } from '@tanstack/react-form';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schema } from '@/api/types';
import { DiscardChangesSheet } from '@/components/app/DiscardChangesSheet';
import { ErrorNotice } from '@/components/app/ErrorNotice';
import { OfflineNotice } from '@/components/app/OfflineNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Notice } from '@/components/ui/Notice';
import { Photo } from '@/components/ui/Photo';
import { TextField } from '@/components/ui/TextField';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';
import { useCreateReview } from '@/hooks/spaces/useReviews';
import { showToast } from '@/store/toast.store';
import { radii, spacing } from '@/theme';
import { triggerLightHaptic } from '@/utils/haptics';
import { MAX_REVIEW_LENGTH, reviewSchema } from '@/utils/spaces/reviewSchema';
import { formatTypeAndLocality } from '@/utils/spaces/spaceLabels';

import { RatingInput } from './RatingInput';

export function ReviewForm({ space }: { space: Schema<'SpaceSummary'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const requireSignIn = useRequireSignIn();
  const { mutate: createReview, isPending, isSuccess, error } = useCreateReview(space.id);

  function confirmPosted(): void {
    triggerLightHaptic();
    showToast({ message: t('review.form.posted') });
  }

  const form = useForm({
    defaultValues: { rating: 0, text: '' },
    onSubmit: ({ value }) =>
      requireSignIn({}, () => createReview(reviewSchema.parse(value), { onSuccess: confirmPosted })),
  });
  const ratingField = useField({ form, name: 'rating', validators: { onChange: reviewSchema.shape.rating } });
  const textField = useField({ form, name: 'text', validators: { onChange: reviewSchema.shape.text } });
  const textLength = textField.state.value.trim().length;

  // Closes in an effect, after the render that turns the discard prompt off.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return (
    <FormScrollView
      footer={
        <>
          {isOffline ? <OfflineNotice message={t('review.form.offline')} /> : <ErrorNotice error={error} />}
          <Button
            label={t('review.form.submit')}
            isBusy={isPending}
            isDisabled={isOffline}
            onPress={() => void form.handleSubmit()}
          />
        </>
      }
    >
      <Card style={styles.space}>
        <Photo path={space.cardPhotoUrl} style={styles.photo} />
        <TitleBlock title={space.name} subtitle={formatTypeAndLocality(space)} variant="bodyStrong" />
      </Card>
      <RatingInput
        value={ratingField.state.value}
        onChange={ratingField.handleChange}
        error={ratingField.state.meta.isValid ? undefined : t('review.form.ratingRequired')}
      />
      <TextField
        multiline
        label={t('review.form.text')}
        placeholder={t('review.form.textPlaceholder')}
        value={textField.state.value}
        onChangeText={textField.handleChange}
        characterLimit={MAX_REVIEW_LENGTH}
        error={
          textField.state.meta.isValid
            ? undefined
            : t('common.tooLong', { limit: MAX_REVIEW_LENGTH, length: textLength })
        }
      />
      <Notice message={t('review.form.publicNote')} />
      <DiscardChangesSheet
        hasChanges={textLength > 0 && !isSuccess}
        isSubmitting={isPending}
        title={t('review.form.discard.title')}
        message={t('review.form.discard.message')}
      />
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  space: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  photo: { width: 56, height: 56, borderRadius: radii.field },
});
