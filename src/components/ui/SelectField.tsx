import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SelectFieldProps {
  label: string;
  value: string;
  onPress: () => void;
  icon?: IconName;
  error?: string;
}

export function SelectField({
  label,
  value,
  onPress,
  icon = 'chevron-down',
  error,
}: SelectFieldProps): ReactElement {
  return (
    <View>
      <Touchable aria-label={`${label}, ${value}`} accessibilityHint={error} onPress={() => onPress()}>
        <FieldFrame label={label} trailing={<Icon name={icon} />} isInvalid={Boolean(error)}>
          <Typography>{value}</Typography>
        </FieldFrame>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}
