import type { ComponentChildren, VNode } from 'preact';
import { useId } from 'preact/hooks';

import { ConfirmationPopover } from './ConfirmationPopover.js';

interface DestructiveActionProps {
  label: string;
  /** What the action applies to, which tells repeated buttons apart. */
  targetName: string;
  consequence: string;
  action: string;
  /** Hidden inputs of the form. */
  children?: ComponentChildren;
}

export function DestructiveAction({
  label,
  targetName,
  consequence,
  action,
  children,
}: DestructiveActionProps): VNode {
  const popoverId = useId();
  const title = `${label} ${targetName}`;
  return (
    <>
      <button class="button quiet destructive" type="button" popovertarget={popoverId} aria-label={title}>
        {label}
      </button>
      <ConfirmationPopover
        id={popoverId}
        title={title}
        consequence={consequence}
        action={action}
        cancelLabel="Keep it"
      >
        {children}
        <button class="button primary destructive">{label}</button>
      </ConfirmationPopover>
    </>
  );
}
