import { Linking, Platform, Share } from 'react-native';

import { getSpaceLink } from '@/api/space.api';
import type { Schema } from '@/api/types';
import { i18n } from '@/i18n';
import { showToast } from '@/store/toast.store';

export function shareSpace({ id, name, locality }: Schema<'SpaceSummary'>): void {
  const message = i18n.t('space.shareMessage', { spaceName: name, locality, url: getSpaceLink(id) });
  Share.share({ message }).catch(() => showToast({ message: i18n.t('space.shareError') }));
}

export function openInMaps({ name, lat, lon }: Schema<'SpaceSummary'>): void {
  const position = `${lat},${lon}`;
  // A geo: URI delimits its label with parentheses, which encodeURIComponent keeps.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  const url =
    Platform.OS === 'ios' ? `maps://?ll=${position}&q=${label}` : `geo:${position}?q=${position}(${label})`;
  Linking.openURL(url).catch(() => showToast({ message: i18n.t('space.mapsError') }));
}
