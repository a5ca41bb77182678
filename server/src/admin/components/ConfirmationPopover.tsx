import type { ComponentChildren, VNode } from 'preact';

interface ConfirmationPopoverProps {
  /** The `popovertarget` of the button that opens it. */
  id: string;
  title: string;
  consequence: string;
  action: string;
  cancelLabel: string;
  /** The form's hidden inputs and submit button. */
  children: ComponentChildren;
}

/** A form in a native popover, which needs no script. */
export function ConfirmationPopover(props: ConfirmationPopoverProps): VNode {
  const { id, title, consequence, action, cancelLabel, children } = props;
  return (
    <dialog id={id} popover="auto" aria-label={title}>
      <form class="stack" method="post" action={action}>
        <h2>{title}?</h2>
        <p class="muted">{consequence}</p>
        <div class="form-actions">
          {children}
          <button class="button" type="button" popovertarget={id} autofocus>
            {cancelLabel}
          </button>
        </div>
      </form>
    </dialog>
  );
}
