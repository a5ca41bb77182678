import type { Schema } from '@/api/types';

export interface SpaceCardProps<Space = Schema<'SpaceSummary'>> {
  space: Space;
  /** The plan that `space` was fetched for. */
  plan: Schema<'Plan'>;
  onPress: (space: Space) => void;
}
