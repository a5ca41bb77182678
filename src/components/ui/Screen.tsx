import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { colors, type ColorName } from '@/theme';

import { ScreenBannerContext } from './ScreenBannerContext';

interface ScreenProps {
  children: ReactNode;
  background?: ColorName;
  /** Fill behind the status bar; defaults to `background`. */
  topColor?: ColorName;
  statusBarStyle?: 'light' | 'dark';
  /** Safe-area edges to pad. Without `top`, content starts under the status bar and no banner renders. */
  edges?: readonly Edge[];
  /** Shrinks the content to the area above the keyboard. Forms use FormScrollView instead. */
  avoidsKeyboard?: boolean;
}

export function Screen({
  children,
  background = 'background',
  topColor,
  statusBarStyle,
  edges = ['top'],
  avoidsKeyboard = false,
}: ScreenProps): ReactElement {
  const isFocused = useIsFocused();
  const banner = useContext(ScreenBannerContext);

  const insetColor = topColor ?? background;
  const defaultStatusBarStyle = insetColor === 'primary' ? 'light' : 'dark';
  const contentStyle = [styles.fill, { backgroundColor: colors[background] }];

  return (
    <SafeAreaView edges={edges} style={[styles.fill, { backgroundColor: colors[insetColor] }]}>
      {isFocused && <StatusBar style={statusBarStyle ?? defaultStatusBarStyle} />}
      {edges.includes('top') && banner}
      {avoidsKeyboard ? (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={contentStyle}>
          {children}
        </KeyboardAvoidingView>
      ) : (
        <View style={contentStyle}>{children}</View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
