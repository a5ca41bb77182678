.listing-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 380px;
  gap: 16px;
}

.publish-card {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px;

  .chips {
    margin-top: 12px;
  }
}

.thumbnail {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  overflow: hidden;
  aspect-ratio: 4 / 3;
  border-radius: var(--radius-field);
  background: var(--primary-tint);
  color: var(--text-secondary);

  img {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(200px, 1fr));
  gap: 12px;

  li {
    border: 1px solid var(--border);
    border-radius: var(--radius-field);
  }

  .thumbnail {
    border-radius: var(--radius-field) var(--radius-field) 0 0;
  }
}

.photo-actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  padding: 0 8px;

  .button.quiet {
    padding: 0 4px;
    font-size: 0.75rem;
  }
}

.cover-chip {
  margin-left: 4px;
  background: var(--primary);
  color: var(--surface);
  font-size: 0.75rem;
}

.upload-form {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 12px;

  .button {
    height: 48px;
    margin-top: 1.45rem;
  }
}

.option-row {
  display: grid;
  grid-template-columns: 1fr auto auto;
  align-items: center;
  gap: 0 28px;
  padding: 12px 0;
  border-top: 1px solid var(--border);

  &:last-child {
    padding-bottom: 0;
  }
}

.price {
  color: var(--primary);
  text-align: right;
}

.row-actions {
  display: flex;
  margin-inline: -12px;
}

.details {
  display: grid;
  gap: 12px;
}

@media (width < 960px) {
  .listing-columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 560px) {
  .publish-card .button {
    flex: auto;
  }

  .photo-grid {
    grid-template-columns: repeat(auto-fill, minmax(150px, 1fr));
    gap: 8px;
  }

  .photo-actions {
    padding: 0 4px;
  }

  .upload-form {
    grid-template-columns: minmax(0, 1fr);

    .button {
      margin-top: 0;
    }
  }

  .option-row {
    grid-template-columns: 1fr auto;
    padding-bottom: 0;
  }
}
