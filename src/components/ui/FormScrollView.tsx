import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing } from '@/theme';

import { BottomBar, type BottomBarProps } from './BottomBar';
import { BottomInset } from './BottomInset';

/** Fits a field's frame and its error. */
const DEFAULT_CARET_BOTTOM_OFFSET = 56;

interface FormScrollViewProps {
  children: ReactNode;
  /** Content of a BottomBar that stays above the keyboard. */
  footer?: ReactNode;
  footerVariant?: BottomBarProps['variant'];
  /** Distance kept visible beneath the caret while the keyboard is open. */
  caretBottomOffset?: number;
}

export function FormScrollView({
  children,
  footer,
  footerVariant,
  caretBottomOffset = DEFAULT_CARET_BOTTOM_OFFSET,
}: FormScrollViewProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + caretBottomOffset}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          <BottomBar variant={footerVariant}>{footer}</BottomBar>
        </KeyboardStickyView>
      ) : (
        <BottomInset />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
});
