.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 36px;
  padding: 12px max(var(--page-margin), (100% - var(--content-width)) / 2);
  background: var(--primary);
  color: var(--text-on-primary-secondary);

  :focus-visible {
    outline-color: var(--accent);
  }

  nav {
    display: flex;
    gap: 4px;
  }

  nav a,
  button {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: var(--touch-target);
    padding: 0 16px;
    border-radius: var(--radius-pill);
    font-weight: 500;
    white-space: nowrap;

    &:is(:hover, :active, [aria-current='true']) {
      background: rgb(255 255 255 / 13%);
      color: var(--surface);
    }
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--touch-target);
  color: var(--surface);
  font-size: 1.375rem;
  font-weight: 600;
}

.account {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-inline: auto -12px;
  font-size: 0.8125rem;
}

.page,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.page {
  box-sizing: content-box;
  max-width: var(--content-width);
  margin: 0 auto;
  padding: 28px var(--page-margin) 56px;

  &.narrow {
    max-width: 720px;
  }
}

.page-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 52px;
}

.subtitle {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  margin-top: 4px;
  color: var(--text-secondary);
}

.back-link {
  display: flex;
  align-items: center;
  gap: 4px;
  width: fit-content;
  min-height: var(--touch-target);
  margin: -12px 0 0 -4px;
  color: var(--primary);
  font-weight: 500;

  &:hover {
    text-decoration: underline;
  }
}

.card {
  padding: 20px;
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: 0 2px 10px rgb(3 57 33 / 7%);
}

.card-heading {
  display: flex;
  align-items: center;
  justify-content: space-between;

  .button {
    margin: -12px;
  }
}

.media {
  display: flex;
  align-items: center;
  gap: 12px;
}

.sign-in {
  display: grid;
  grid-template-columns: minmax(0, 440px);
  place-content: center;
  gap: 28px;
  min-height: 100dvh;
  padding: 20px 20px 12vh;
  background: var(--primary);

  .brand {
    justify-content: center;
    gap: 12px;
    font-size: 2rem;
  }

  .card {
    padding: clamp(20px, 6vw, 36px);
    border-radius: var(--radius-sheet);
  }

  h1 {
    font-size: 1.375rem;
    font-weight: 600;
  }
}

.sign-in-links {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-around;
  margin: -4px -12px -12px;
}

@media (width < 960px) {
  .account-email {
    display: none;
  }
}

@media (width < 780px) {
  .top-bar {
    border-radius: 0 0 var(--radius-sheet) var(--radius-sheet);

    nav {
      flex-basis: 100%;
      order: 1;
      font-size: 0.8125rem;
    }

    nav a {
      flex: auto;
      gap: 4px;
      padding: 0 4px;
    }
  }
}
