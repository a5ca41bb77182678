import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FormScrollView } from '@/components/ui/FormScrollView';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';

/** Fits a field, its error and the submit button beneath it. */
const CARET_BOTTOM_OFFSET = 132;

interface AuthLayoutProps {
  title: string;
  footnote: string;
  hasLogo?: boolean;
  onBack?: () => void;
  onClose?: () => void;
  children: ReactNode;
}

export function AuthLayout({
  title,
  footnote,
  hasLogo = false,
  onBack,
  onClose,
  children,
}: AuthLayoutProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader onBack={onBack} onClose={onClose} />
      <FormScrollView caretBottomOffset={CARET_BOTTOM_OFFSET}>
        {hasLogo && <Logo hasTile />}
        <Typography variant="display" role="heading" numberOfLines={4} style={styles.title}>
          {title}
        </Typography>
        {children}
        <Typography variant="small" color="textSecondary" align="center" style={styles.footnote}>
          {footnote}
        </Typography>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  footnote: { alignSelf: 'center', maxWidth: 250, marginTop: 'auto', paddingTop: spacing.sm },
});
