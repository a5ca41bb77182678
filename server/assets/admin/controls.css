.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--touch-target);
  padding: 0 20px;
  border: 1px solid var(--text-on-primary-secondary);
  border-radius: var(--radius-button);
  background: var(--surface);
  color: var(--primary);
  font-weight: 600;
  white-space: nowrap;

  &:hover {
    background: var(--primary-tint);
  }

  &:active {
    opacity: 0.8;
  }

  &:disabled {
    opacity: 0.35;
    cursor: not-allowed;
  }

  &.destructive {
    --primary: var(--danger);
    --primary-tint: var(--danger-fill);
  }

  &.primary {
    min-height: 52px;
    border: 0;
    background: var(--primary);
    color: var(--surface);
  }

  &.primary:hover {
    background: color-mix(in srgb, var(--primary) 90%, white);
  }

  &.quiet {
    gap: 4px;
    padding: 0 12px;
    border: 0;
    font-size: 0.875rem;
  }
}

.form-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;

  .button {
    min-width: 120px;
  }
}

.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(260px, 100%), 1fr));
  gap: 16px;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 4px;

  label {
    font-size: 0.8125rem;
    font-weight: 500;
  }
}

.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
}

input:not([type='checkbox']),
select {
  min-width: 0;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--field-border);
  border-radius: var(--radius-field);
  background: var(--surface);
  /* iOS zooms in on a focused field whose text is smaller. */
  font-size: 1rem;

  &:focus-visible {
    outline-offset: -1px;
  }

  &[aria-invalid='true'] {
    border-color: var(--danger);
    outline-color: var(--danger);
  }

  &::placeholder {
    color: var(--text-secondary);
  }
}

select {
  padding-right: 36px;
  background: var(--surface) url('../icons/chevron-down.svg') no-repeat right 12px center / 16px;
  text-overflow: ellipsis;
  appearance: none;
}

.field input[type='file'] {
  padding: 5px;
  border-style: dashed;
  color: var(--text-secondary);
  font-size: 0.875rem;
  cursor: pointer;

  &::file-selector-button {
    height: 36px;
    margin-right: 12px;
    padding: 0 12px;
    border: 0;
    border-radius: 8px;
    background: var(--primary-tint);
    color: var(--primary);
    font: inherit;
    font-weight: 600;
    cursor: pointer;
  }
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.checkbox-chip {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--touch-target);
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-pill);
  font-size: 0.875rem;
  font-weight: 500;
  cursor: pointer;

  input {
    width: 16px;
    height: 16px;
    margin: 0;
    accent-color: var(--primary);
  }

  &:is(:hover, :has(:checked)) {
    background: var(--primary-tint);
    color: var(--primary);
  }
}

@media (width < 560px) {
  .form-actions .button {
    flex: auto;
  }
}
