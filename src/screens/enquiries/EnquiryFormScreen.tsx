import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorState } from '@/components/app/ErrorState';
import { EnquiryForm } from '@/components/enquiries/EnquiryForm';
import { EnquiryFormSkeleton } from '@/components/enquiries/EnquiryFormSkeleton';
import { Photo } from '@/components/ui/Photo';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useEnquiry } from '@/hooks/enquiries/useEnquiry';
import { useSpace } from '@/hooks/spaces/useSpace';
import { useUnsentText } from '@/hooks/thread/useUnsentText';
import type { RootScreenProps, RootStackParamList } from '@/navigation/routes';
import { useTeamSize } from '@/store/search.store';
import { useCurrentUser } from '@/store/session.store';
import { radii, sizes } from '@/theme';
import { buildInitialValues } from '@/utils/enquiries/enquiryPrefill';
import { joinLabels } from '@/utils/text';

function EnquiryFormContent({
  spaceId,
  planOptionId,
  previousEnquiryId,
}: RootStackParamList['EnquiryForm']): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const searchTeamSize = useTeamSize();
  const spaceQuery = useSpace(spaceId);
  const { data: previousEnquiry, isLoading: isPreviousEnquiryLoading } = useEnquiry(previousEnquiryId);
  const { unsentText, discardUnsentText } = useUnsentText(previousEnquiryId);

  if (spaceQuery.isPending || isPreviousEnquiryLoading) return <EnquiryFormSkeleton />;
  if (spaceQuery.isLoadingError) {
    return <ErrorState title={t('space.loadError')} error={spaceQuery.error} onRetry={spaceQuery.refetch} />;
  }

  const space = spaceQuery.data;
  const sources = { space, user, searchTeamSize, planOptionId, previousEnquiry, unsentText };
  return (
    <EnquiryForm space={space} initialValues={buildInitialValues(sources)} onComplete={discardUnsentText} />
  );
}

export function EnquiryFormScreen({ navigation, route }: RootScreenProps<'EnquiryForm'>): ReactElement {
  const { t } = useTranslation();
  const { data: space } = useSpace(route.params.spaceId);

  return (
    <Screen>
      <ScreenHeader
        title={t('enquiry.form.title')}
        subtitle={space && joinLabels([space.name, space.locality])}
        onClose={navigation.goBack}
        trailing={space && <Photo path={space.cardPhotoUrl} style={styles.photo} />}
      />
      <EnquiryFormContent {...route.params} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.field },
});
