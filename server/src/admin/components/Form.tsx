import { type ComponentChildren, createContext, type VNode } from 'preact';

/** A submitted body or a stored record, by field name. */
export type FormValues = Record<string, unknown>;

export const FormValuesContext = createContext<FormValues>({});

interface FormProps {
  action: string;
  values?: FormValues;
  children: ComponentChildren;
}

/** Browser validation is off, so that every problem appears beside its field in the server's words. */
export function Form({ action, values = {}, children }: FormProps): VNode {
  return (
    <form class="stack" method="post" action={action} noValidate>
      <FormValuesContext.Provider value={values}>{children}</FormValuesContext.Provider>
    </form>
  );
}

export function FormActions({ submitLabel, cancelPath }: { submitLabel: string; cancelPath: string }): VNode {
  return (
    <div class="form-actions">
      <button class="button primary">{submitLabel}</button>
      <a class="button" href={cancelPath}>
        Cancel
      </a>
    </div>
  );
}
