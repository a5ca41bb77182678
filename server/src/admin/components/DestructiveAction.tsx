import type { ComponentChildren, VNode } from 'preact';
import { useId } from 'preact/hooks';

interface DestructiveActionProps {
  label: string;
  /** What the action applies to, which tells repeated buttons apart. */
  targetName: string;
  consequence: string;
  action: string;
  /** Hidden inputs of the form. */
  children?: ComponentChildren;
}

/** A button that asks for confirmation in a native popover, which needs no script. */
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
      <dialog id={popoverId} popover="auto" aria-label={title}>
        <form class="stack" method="post" action={action}>
          <h2>{title}?</h2>
          <p class="muted">{consequence}</p>
          {children}
          <div class="form-actions">
            <button class="button primary destructive">{label}</button>
            <button class="button" type="button" popovertarget={popoverId} autofocus>
              Keep it
            </button>
          </div>
        </form>
      </dialog>
    </>
  );
}
