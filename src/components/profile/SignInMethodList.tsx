import type { ReactElement, ReactNode } from 'react';

import { BottomBar } from '@/components/ui/BottomBar';
import { BottomInset } from '@/components/ui/BottomInset';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ListSection } from '@/components/ui/ListSection';
import { Typography } from '@/components/ui/Typography';

import { SettingsScrollView } from './SettingsScrollView';

interface SignInMethodListProps {
  note: string;
  addAction?: ButtonProps;
  children: ReactNode;
}

export function SignInMethodList({ note, addAction, children }: SignInMethodListProps): ReactElement {
  return (
    <>
      <SettingsScrollView>
        <ListSection>{children}</ListSection>
        <Typography variant="small" color="textSecondary">
          {note}
        </Typography>
      </SettingsScrollView>
      {addAction ? (
        <BottomBar variant="plain">
          <Button {...addAction} />
        </BottomBar>
      ) : (
        <BottomInset />
      )}
    </>
  );
}
