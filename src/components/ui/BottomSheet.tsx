import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

import { BottomInset } from './BottomInset';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface BottomSheetProps extends SheetPanelProps {
  /** Stays fixed beneath the scrolling `children`. */
  footer?: ReactNode;
}

export function BottomSheet({ children, footer, ...panelProps }: BottomSheetProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  const { isVisible, title, onClose } = panelProps;

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  // A Modal would cover a screen that opens meanwhile, for a 401 response, a link or a notification.
  // It does not reopen afterwards, because iOS cannot present a Modal while Sign in is closing.
  useEffect(() => {
    if (!isVisible) return undefined;
    return navigation.addListener('blur', () => onClose());
  }, [isVisible, navigation, onClose]);

  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => onClose()}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            testID="sheet-backdrop"
            accessible={false}
            tabIndex={-1}
            onPress={() => onClose()}
            style={[styles.fill, { minHeight: top + spacing.md }]}
          />
          <SheetPanel {...panelProps}>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
            <BottomInset />
          </SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
