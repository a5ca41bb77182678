.banner {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: var(--radius-button);
  font-size: 0.875rem;

  .icon {
    width: 20px;
    height: 20px;
  }
}

.badge,
.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 4px 12px;
  border-radius: var(--radius-pill);
  font-size: 0.8125rem;
  font-weight: 500;
  white-space: nowrap;
}

.badge {
  padding: 3px 10px;
  font-size: 0.75rem;
  font-weight: 600;

  &::before {
    width: 6px;
    height: 6px;
    border-radius: 50%;
    background: currentcolor;
    content: '';
  }
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 56px;
  text-align: center;

  h1,
  h2 {
    font-size: 1.375rem;
    font-weight: 600;
  }

  p {
    max-width: 380px;
    margin-bottom: 12px;
    color: var(--text-secondary);
  }
}

.arch {
  position: relative;
  width: 146px;
  margin-bottom: 8px;
  color: var(--primary);

  .icon {
    position: absolute;
    top: 58px;
    left: 47px;
    width: 52px;
    height: 52px;
  }
}

/* A popover's backdrop passes clicks through, which could press a button behind it. */
body:has(:popover-open) {
  pointer-events: none;
}

dialog {
  pointer-events: auto;
  width: min(420px, 100% - 2 * var(--page-margin));
  padding: 28px;
  border: 0;
  border-radius: var(--radius-sheet);
  color: var(--text);

  &::backdrop {
    background: rgb(15 23 42 / 50%);
  }

  .button {
    flex: auto;
  }
}
