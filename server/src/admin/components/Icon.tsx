import type { VNode } from 'preact';

import { ASSETS_PATH } from '../paths.js';

/** File names in the Ionicons package. */
export type IconName =
  | 'add'
  | 'alert-circle'
  | 'business'
  | 'business-outline'
  | 'checkmark-circle'
  | 'chevron-back'
  | 'chevron-forward'
  | 'close'
  | 'cloud-offline'
  | 'compass'
  | 'document'
  | 'ellipse-outline'
  | 'image-outline'
  | 'information-circle'
  | 'log-out-outline'
  | 'people'
  | 'people-outline'
  | 'search'
  | 'shield'
  | 'star'
  | 'star-outline';

/** A mask, unlike an image, takes the colour of the surrounding text. */
export function Icon({ name }: { name: IconName }): VNode {
  return (
    <span class="icon" style={{ maskImage: `url(${ASSETS_PATH}/icons/${name}.svg)` }} aria-hidden="true" />
  );
}
