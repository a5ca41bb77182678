import type { Schema } from '@/api/types';

export interface SpaceCardProps {
  space: Schema<'SpaceSummary'>;
  /** The plan that `space` was fetched for. */
  plan: Schema<'Plan'>;
  onPress: (space: Schema<'SpaceSummary'>) => void;
}
