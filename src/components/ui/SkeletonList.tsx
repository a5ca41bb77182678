import { Fragment, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { SkeletonGroup } from './SkeletonGroup';

interface SkeletonListProps {
  count: number;
  /** The skeleton of one item, rendered `count` times. */
  children: ReactElement;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonList({ count, children, style }: SkeletonListProps): ReactElement {
  return (
    <SkeletonGroup style={style}>
      {Array.from({ length: count }, (_, index) => (
        <Fragment key={index}>{children}</Fragment>
      ))}
    </SkeletonGroup>
  );
}
