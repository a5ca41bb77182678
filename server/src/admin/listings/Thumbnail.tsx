import type { VNode } from 'preact';

import { getCardPhotoUrl } from '../../modules/photos/photo.urls.js';
import { Icon } from '../components/Icon.js';

/** The icon shows when the photo is missing or fails to load. */
export function Thumbnail({ photoUrl, alt = '' }: { photoUrl?: string; alt?: string }): VNode {
  return (
    <div class="thumbnail">
      <Icon name="image-outline" />
      {photoUrl && <img src={getCardPhotoUrl(photoUrl)} alt={alt} loading="lazy" />}
    </div>
  );
}
