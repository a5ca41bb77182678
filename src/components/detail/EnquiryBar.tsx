import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { OptionPrice } from '@/components/spaces/OptionPrice';
import { SpacePrice } from '@/components/spaces/SpacePrice';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { useStartEnquiry } from '@/hooks/enquiries/useStartEnquiry';
import type { PlanSelection } from '@/hooks/spaces/usePlanSelection';
import { useTeamSize } from '@/store/search.store';
import { spacing } from '@/theme';
import { describeTeamTotal } from '@/utils/spaces/planOptionLabels';

interface EnquiryBarProps {
  space: Schema<'SpaceSummary'>;
  viewer: Schema<'SpaceViewer'> | null;
  selection: PlanSelection;
}

interface BarAction extends Pick<ButtonProps, 'label' | 'onPress'> {
  disabledReason?: string;
}

function useBarAction({ space, viewer, selection }: EnquiryBarProps): BarAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const startEnquiry = useStartEnquiry();

  const optionId = selection.selectedOption?.id;
  const openEnquiry = viewer?.openEnquiries.find(({ planOptionId }) => planOptionId === optionId);

  if (viewer?.isOwnSpace) {
    return {
      label: t('space.openInbox'),
      onPress: () =>
        navigation.navigate('Tabs', { screen: 'Enquiries', params: { role: 'operator' } }, { pop: true }),
    };
  }
  if (openEnquiry) {
    return {
      label: t('space.viewEnquiry'),
      onPress: () => navigation.navigate('EnquiryThread', { enquiryId: openEnquiry.id }),
    };
  }

  const enquireAction: BarAction = {
    label: t('space.enquire'),
    onPress: () => startEnquiry(space, optionId),
  };
  if (space.status === 'paused') return { ...enquireAction, disabledReason: t('space.notices.paused') };
  if (isOffline) return { ...enquireAction, disabledReason: t('space.enquireOffline') };
  return enquireAction;
}

export function EnquiryBar(props: EnquiryBarProps): ReactElement {
  const { disabledReason, ...buttonProps } = useBarAction(props);
  const teamSize = useTeamSize();
  const { status } = props.space;
  const { plan, selectedOption } = props.selection;

  return (
    <BottomBar>
      {disabledReason !== undefined && (
        <Notice tone="neutral" message={disabledReason} style={styles.reason} />
      )}
      <View testID="enquiry-bar" style={styles.bar}>
        <View style={styles.price}>
          {selectedOption && status !== 'paused' ? (
            <OptionPrice
              option={selectedOption}
              plan={plan}
              basis={describeTeamTotal(selectedOption, teamSize)}
              size="large"
            />
          ) : (
            <SpacePrice space={{ status, matchedOption: null }} plan={plan} />
          )}
        </View>
        <Button {...buttonProps} isDisabled={disabledReason !== undefined} style={styles.button} />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  reason: { paddingVertical: spacing.sm },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  price: { flex: 1 },
  button: { minWidth: '40%' },
});
