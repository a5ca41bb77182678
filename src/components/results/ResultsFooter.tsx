import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CompareTray } from '@/components/compare/CompareTray';
import { spacing } from '@/theme';

import { ViewModeButton } from './ViewModeButton';

interface ResultsFooterProps {
  /** Undefined hides the Map button. */
  onShowMap?: () => void;
}

export function ResultsFooter({ onShowMap }: ResultsFooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [trayHeight, setTrayHeight] = useState(0);

  return (
    <>
      {onShowMap && (
        <View style={[styles.overlay, { bottom: Math.max(trayHeight, insets.bottom) + spacing.md }]}>
          <ViewModeButton targetMode="map" onPress={onShowMap} />
        </View>
      )}
      <View onLayout={(event) => setTrayHeight(event.nativeEvent.layout.height)}>
        <CompareTray />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
