import type { VNode } from 'preact';
import { useContext } from 'preact/hooks';

import { PageContext } from '../pageContext.js';
import { FormValuesContext } from './Form.js';

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

interface ControlAttributes {
  id: string;
  name: string;
  required: boolean;
  'aria-invalid': boolean;
  'aria-describedby'?: string;
}

interface TextFieldProps extends FieldProps {
  inputMode?: 'decimal' | 'email' | 'numeric' | 'tel';
  autocomplete?: 'email' | 'one-time-code';
  autofocus?: boolean;
}

/** Labels by value. */
export type Choices = Record<string, string>;

function useFieldValue(name: string): string {
  return String(useContext(FormValuesContext)[name] ?? '');
}

export function Field(
  props: FieldProps & { renderControl: (attributes: ControlAttributes) => VNode },
): VNode {
  const { name, label, hint, isOptional, renderControl } = props;
  const error = useContext(PageContext).failure?.fieldErrors?.[name];
  const description = error ? `${label} ${error}.` : hint;
  const descriptionId = description && `${name}-description`;
  return (
    <div class="field">
      <label for={name}>
        {label}
        {isOptional && <span class="muted"> (optional)</span>}
      </label>
      {renderControl({
        id: name,
        name,
        required: !isOptional,
        'aria-invalid': Boolean(error),
        'aria-describedby': descriptionId,
      })}
      {description && (
        <p id={descriptionId} class={error ? 'field-error' : 'caption'}>
          {description}
        </p>
      )}
    </div>
  );
}

export function TextField({ inputMode, autocomplete, autofocus, ...field }: TextFieldProps): VNode {
  const value = useFieldValue(field.name);
  return (
    <Field
      {...field}
      renderControl={(attributes) => (
        <input
          {...attributes}
          type="text"
          value={value}
          inputMode={inputMode}
          autocomplete={autocomplete ?? 'off'}
          autofocus={autofocus}
        />
      )}
    />
  );
}

export function Options({ choices, selectedValue }: { choices: Choices; selectedValue?: string }): VNode {
  return (
    <>
      {Object.entries(choices).map(([value, label]) => (
        <option value={value} selected={value === selectedValue}>
          {label}
        </option>
      ))}
    </>
  );
}

export function SelectField({ choices, ...field }: FieldProps & { choices: Choices }): VNode {
  const value = useFieldValue(field.name);
  return (
    <Field
      {...field}
      renderControl={(attributes) => (
        <select {...attributes}>
          <option value="">Choose…</option>
          <Options choices={choices} selectedValue={value} />
        </select>
      )}
    />
  );
}

export function CheckboxGroup({ name, choices }: { name: string; choices: Choices }): VNode {
  const checkedValues = [useContext(FormValuesContext)[name]].flat();
  return (
    <div class="chips">
      {Object.entries(choices).map(([value, label]) => (
        <label class="checkbox-chip">
          <input type="checkbox" name={name} value={value} checked={checkedValues.includes(value)} />
          {label}
        </label>
      ))}
    </div>
  );
}
