/* Letters, the poster and previews: dark on white in both themes, and one to a printed page. */

.paper {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  padding: clamp(20px, 5vw, 56px);
  color-scheme: light;
  color: var(--text);
  font-size: 1rem;
  print-color-adjust: exact;

  h2 {
    font-size: 1.625rem;
    line-height: 1.25;
  }
}

.letterhead {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-bottom: 20px;
  border-bottom: 2px solid var(--primary);

  .icon {
    width: 40px;
    height: 40px;
    color: var(--primary);
  }
}

.secrets {
  padding: 20px;
  border-radius: 12px;
  background: var(--tone-background);

  dt {
    color: var(--tone-text);
    font-size: 0.875rem;
  }

  dd {
    font-size: clamp(1.125rem, 5vw, 1.625rem);
    font-weight: 600;
    /* Inter's variants that tell l, I and 1 apart. */
    font-feature-settings: 'ss02';
    letter-spacing: 0.04em;
  }
}

.document {
  gap: 12px;

  .heading {
    margin-top: 8px;
    font-weight: 600;
  }

  .list-item {
    display: list-item;
    margin-left: 24px;
  }
}

.poster {
  justify-items: center;
  text-align: center;

  h2 {
    font-size: clamp(1.625rem, 6vw, 2.75rem);
  }

  img {
    width: min(100%, 380px);
  }

  ol {
    margin: 0;
    font-size: 1.125rem;
    line-height: 1.8;
    text-align: left;
  }
}

@page {
  margin: 20mm;
}

@media print {
  :root {
    color-scheme: light;
  }

  body {
    background: none;
  }

  .top-bar, .navigation, .toast, .content:has(.paper) > :not(.paper) {
    display: none;
  }

  .navigation + main, .content {
    display: block;
    margin: 0;
    padding: 0;
  }

  .paper {
    padding: 0;
    box-shadow: none;
  }

  .paper ~ .paper {
    break-before: page;
  }
}
