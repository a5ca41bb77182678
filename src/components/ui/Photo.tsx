import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { resolvePhotoUrl } from '@/api/client';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { colors, durationsMs } from '@/theme';

import { Icon } from './Icon';

interface PhotoProps {
  /** An absolute URL, or a path relative to the API's root. */
  path: string | null | undefined;
  /** Without it the photo is decorative and hidden from screen readers. */
  accessibilityLabel?: string;
  contentFit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
}

export function Photo({ path, accessibilityLabel, contentFit = 'cover', style }: PhotoProps): ReactElement {
  const isOffline = useIsOffline();
  const [failedRequestKey, setFailedRequestKey] = useState<string | null>(null);

  // A failure ends when a recycled list cell gets another path, or when the connection returns.
  const requestKey = `${isOffline}:${path}`;
  const isDecorative = accessibilityLabel === undefined;

  return (
    <View
      role="img"
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      aria-label={accessibilityLabel}
      style={[styles.frame, style]}
    >
      {path && requestKey !== failedRequestKey ? (
        <Image
          testID="photo-image"
          source={resolvePhotoUrl(path)}
          recyclingKey={path}
          accessibilityLabel=""
          cachePolicy="memory-disk"
          contentFit={contentFit}
          transition={durationsMs.transition}
          onError={() => setFailedRequestKey(requestKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View testID="photo-placeholder">
          <Icon name="image-outline" size={26} color="textSecondary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
});
