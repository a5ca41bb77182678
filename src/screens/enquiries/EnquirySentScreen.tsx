import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EnquiryTimeline } from '@/components/enquiries/EnquiryTimeline';
import { NotificationPrompt } from '@/components/notification/NotificationPrompt';
import { ArchIllustration } from '@/components/ui/ArchIllustration';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { useEnquiry } from '@/hooks/enquiries/useEnquiry';
import { useOpenMyEnquiries } from '@/hooks/enquiries/useOpenMyEnquiries';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';
import { describeReplyTime } from '@/utils/spaces/replyTime';

export function EnquirySentScreen({ navigation, route }: RootScreenProps<'EnquirySent'>): ReactElement {
  const { t } = useTranslation();
  const { data: enquiry } = useEnquiry(route.params.enquiryId);
  const { mutate: openMyEnquiries, isPending: isOpening } = useOpenMyEnquiries(
    'seeker',
    enquiry?.space.cityId,
  );

  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.topSpacer} />
        <ArchIllustration icon="paper-plane" badgeIcon="checkmark" />
        <View style={styles.heading}>
          <Typography variant="display" role="heading" align="center">
            {t('enquiry.sent.title')}
          </Typography>
          <Typography color="textSecondary" align="center">
            {describeReplyTime(enquiry?.space.medianReplyHours ?? null)}
          </Typography>
        </View>
        {enquiry && <EnquiryTimeline enquiry={enquiry} />}
        <NotificationPrompt />
        <View style={styles.bottomSpacer} />
      </ScrollView>
      <BottomBar variant="plain">
        <Button label={t('enquiry.sent.viewEnquiries')} isBusy={isOpening} onPress={openMyEnquiries} />
        <Button label={t('enquiry.sent.keepExploring')} variant="text" onPress={navigation.goBack} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
  heading: { marginVertical: spacing.xs },
  topSpacer: { flexGrow: 1 },
  bottomSpacer: { flexGrow: 3 },
});
