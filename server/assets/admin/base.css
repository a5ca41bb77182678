/* The brand's own colours come from brand.ts, as variables on the html element. */
:root {
  --text-on-primary-secondary: #b9d4c4;
  --illustration: #dcebe0;
  --field-border: #84968c;
  --danger: #b91c1c;
  --danger-fill: #fee2e2;
  --radius-field: 12px;
  --radius-button: 14px;
  --radius-card: 18px;
  --radius-sheet: 26px;
  --radius-pill: 999px;
  --touch-target: 44px;
  --content-width: 1160px;
  --page-margin: 20px;
}

* {
  box-sizing: border-box;
}

body,
h1,
h2,
p,
ul,
dl,
dd {
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    400 0.9375rem/1.47 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.29;
}

h2 {
  font-size: 1.125rem;
  font-weight: 600;
}

strong {
  font-weight: 600;
}

ul {
  padding: 0;
  list-style: none;
}

a {
  color: inherit;
  text-decoration: none;
}

button,
input,
select {
  color: inherit;
  font: inherit;
}

button {
  border: 0;
  background: none;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.muted,
.caption {
  color: var(--text-secondary);
}

.caption {
  font-size: 0.8125rem;
}

.icon {
  display: inline-block;
  flex: none;
  width: 1.25em;
  height: 1.25em;
  background: currentcolor;
  mask-size: contain;
}

.tone-success {
  background: #d1fae5;
  color: #065f46;
}

.tone-warning {
  background: #fef3c7;
  color: #92400e;
}

.tone-danger {
  background: var(--danger-fill);
  color: var(--danger);
}

.tone-neutral {
  background: #eef2f6;
  color: #475569;
}
