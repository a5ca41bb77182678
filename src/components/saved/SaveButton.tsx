import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Schema } from '@/api/types';
import { IconButton } from '@/components/ui/IconButton';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';
import { useIsSpaceSaved } from '@/hooks/saved/useSavedSpaces';
import { useSetSpaceSaved } from '@/hooks/saved/useSetSpaceSaved';
import { showToast } from '@/store/toast.store';
import { triggerLightHaptic } from '@/utils/haptics';

interface SaveButtonProps {
  space: Pick<Schema<'SpaceSummary'>, 'id' | 'name'>;
  variant?: 'floating' | 'plain';
  size?: 'regular' | 'small';
  style?: StyleProp<ViewStyle>;
}

export function SaveButton({
  space,
  variant = 'floating',
  size = 'small',
  style,
}: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const isSaved = useIsSpaceSaved(space.id);
  const setSpaceSaved = useSetSpaceSaved();
  const { id: spaceId, name: spaceName } = space;

  function addToSaved(): void {
    requireSignIn({ title: t('saved.signInTitle', { spaceName }) }, () => {
      triggerLightHaptic();
      setSpaceSaved({ spaceId, isSaved: true });
    });
  }

  function removeFromSaved(): void {
    setSpaceSaved({ spaceId, isSaved: false });
    showToast({
      message: t('saved.removed', { spaceName }),
      action: { label: t('common.undo'), onPress: addToSaved },
    });
  }

  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'danger' : 'text'}
      accessibilityLabel={t(isSaved ? 'saved.remove' : 'saved.save', { spaceName })}
      variant={variant}
      size={size}
      style={style}
      onPress={isSaved ? removeFromSaved : addToSaved}
    />
  );
}
