.rows {
  overflow: hidden;
  padding: 0;

  > li {
    position: relative;
    display: grid;
    align-items: center;
    gap: 8px 20px;
    padding: 14px 20px;
  }

  > li + li {
    border-top: 1px solid var(--border);
  }

  > li > :last-child {
    justify-self: end;
  }
}

.row-title {
  font-weight: 600;

  &:hover {
    text-decoration: underline;
  }
}

.listing-row {
  grid-template-columns: 5fr 2fr 170px 84px;

  &:is(:hover, :active) {
    background: var(--background);
  }

  .thumbnail {
    width: 72px;
  }

  /* Makes the whole row the link's target. */
  .row-title::after {
    position: absolute;
    inset: 0;
    content: '';
  }
}

.operator-row {
  grid-template-columns: 3fr 3fr 2.5fr 140px;

  .button.quiet {
    margin-inline: -12px;
  }
}

.review-row {
  grid-template-columns: 1fr 2.4fr 104px;
}

.review-body p {
  margin-top: 4px;
  white-space: pre-line;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 1.125rem;
  font-weight: 600;
  text-transform: uppercase;
}

.rating {
  display: flex;
  align-items: center;
  gap: 6px;
}

.stars {
  display: flex;
  gap: 2px;
  color: var(--accent);
  /* Gives 16px icons. At a fractional size, the stars round to different widths. */
  font-size: 0.8rem;
}

.pagination {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;

  p {
    margin-right: auto;
  }
}

@media (width < 780px) {
  .rows > li {
    grid-template-columns: 1fr auto;
    column-gap: 8px;
    padding-inline: 16px;
  }

  .listing-row > .media,
  .operator-row > :nth-child(-n + 2),
  .review-body {
    grid-column: 1 / -1;
  }

  .listing-row .rating,
  .listing-operator .caption {
    display: none;
  }

  .listing-operator {
    font-size: 0.8125rem;
  }

  .review-body {
    order: 1;
  }
}
