import type { VNode } from 'preact';

import { formatCount } from '../../utils/number.js';
import { Icon } from '../components/Icon.js';

export function Rating({ listing }: { listing: { ratingAvg: number; ratingCount: number } }): VNode {
  if (listing.ratingCount === 0) return <p class="rating caption">No rating yet</p>;
  return (
    <p class="rating">
      <span class="stars">
        <Icon name="star" />
      </span>
      <strong>{listing.ratingAvg.toFixed(1)}</strong>
      <span class="caption">{formatCount(listing.ratingCount, 'review')}</span>
    </p>
  );
}
