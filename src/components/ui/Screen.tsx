import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing, type ColorName } from '@/theme';

import { ScreenBannerContext } from './ScreenBannerContext';

interface ScreenProps {
  children: ReactNode;
  background?: ColorName;
  /** Fill behind the status bar; defaults to `background`. */
  topColor?: ColorName;
  statusBarStyle?: 'light' | 'dark';
  /** Safe-area edges to pad. Without `top`, content starts under the status bar and no banner renders. */
  edges?: readonly ('top' | 'bottom')[];
  /** False for content that starts with a full-width photo. */
  hasBannerGap?: boolean;
  /** Shrinks the content to the area above the keyboard. Forms use FormScrollView instead. */
  avoidsKeyboard?: boolean;
}

export function Screen({
  children,
  background = 'background',
  topColor,
  statusBarStyle,
  edges = ['top'],
  hasBannerGap = true,
  avoidsKeyboard = false,
}: ScreenProps): ReactElement {
  const isFocused = useIsFocused();
  // SafeAreaView pads only after its first native layout, which makes a new screen's content jump.
  const insets = useSafeAreaInsets();
  const banner = use(ScreenBannerContext);

  const insetColor = topColor ?? background;
  const defaultStatusBarStyle = insetColor === 'primary' ? 'light' : 'dark';
  const insetStyle = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    backgroundColor: colors[insetColor],
  };
  const contentStyle = [styles.fill, { backgroundColor: colors[background] }];

  return (
    <View style={[styles.fill, hasBannerGap && styles.bannerGap, insetStyle]}>
      {isFocused && <StatusBar style={statusBarStyle ?? defaultStatusBarStyle} />}
      {edges.includes('top') && banner}
      {avoidsKeyboard ? (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={contentStyle}>
          {children}
        </KeyboardAvoidingView>
      ) : (
        <View style={contentStyle}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bannerGap: { gap: spacing.sm },
});
