.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 12px 20px;
}

.tabs {
  display: flex;
  padding: 2px;
  border-radius: var(--radius-pill);
  background: var(--primary-tint);
  color: var(--primary);

  a {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 0 6px;
    min-width: 64px;
    min-height: var(--touch-target);
    padding: 0 16px;
    border-radius: var(--radius-pill);
    font-size: 0.875rem;
    font-weight: 500;
    white-space: nowrap;
  }

  a:is(:hover, :active) {
    background: var(--illustration);
  }

  a[aria-current='true'] {
    background: var(--primary);
    color: var(--surface);
  }

  small {
    font-size: 0.75rem;
    opacity: 0.8;
  }
}

.search-form {
  display: flex;
  flex: auto;
  min-width: 0;
  flex-wrap: wrap;
  gap: 8px;

  input {
    flex: auto;
    width: 200px;
  }

  select {
    max-width: 224px;
  }
}

.applied-filter {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--touch-target);
  padding: 0 16px;
  border-radius: var(--radius-pill);
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 500;
}

@media (width < 780px) {
  .tabs,
  .tabs a,
  .search-form .button {
    flex: auto;
  }

  .tabs a {
    flex-direction: column;
    min-width: 0;
    padding: 0 8px;
    line-height: 1.2;
  }

  .search-form input {
    flex-basis: 100%;
  }

  .search-form select {
    flex: auto;
    max-width: none;
  }
}
