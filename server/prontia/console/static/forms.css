/* Filled inputs with the label inside, as in the app. */

.control {
  position: relative;
  min-width: 0;

  label {
    position: absolute;
    inset: 8px 16px auto;
    overflow: hidden;
    color: var(--secondary-text);
    font-size: 0.75rem;
    text-overflow: ellipsis;
    white-space: nowrap;
    pointer-events: none;
  }

  label:has(+ [placeholder=' ']:placeholder-shown:not(:focus, :autofill)) {
    top: 50%;
    font-size: 1rem;
    translate: 0 -50%;
  }

  input, select, textarea {
    display: block;
    width: 100%;
    min-height: 56px;
    padding: 1.5rem 15px 6px;
    border: 1px solid var(--outline);
    border-radius: 12px;
    outline-offset: -1px;
    background: var(--background);
    font-size: 1rem;
    appearance: none;
  }

  select {
    padding-right: 44px;
    text-overflow: ellipsis;
  }

  textarea {
    padding-top: 1.75rem;
    resize: vertical;
  }

  /* Hides the text that scrolls beneath the label. */
  label:has(+ textarea) {
    top: 2px;
    padding-top: 6px;
    background: var(--background);
  }

  [aria-invalid] {
    border-color: var(--error-text);
    outline-color: var(--error-text);
  }

  .icon {
    position: absolute;
    top: calc(50% - 11px);
    right: 14px;
    color: var(--primary);
    pointer-events: none;
  }

  .icon:first-child {
    left: 16px;

    ~ label {
      left: 50px;
    }

    ~ input {
      padding-left: 49px;
    }
  }

  ::file-selector-button {
    min-height: 44px;
    margin: 8px 12px 8px 0;
    padding: 0 16px;
    border: 0;
    border-radius: 12px;
    background: var(--tone-background);
    color: var(--tone-text);
    font: inherit;
    font-weight: 600;
    cursor: pointer;
  }
}

.field > small {
  margin: 4px 16px 0;
}

small.error {
  color: var(--error-text);
}

[type='checkbox'] {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--primary);
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;

  &:has(+ small) {
    padding-block: 10px;
  }

  + small {
    margin: -8px 0 0 32px;
  }
}

.search {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 8px;

  input {
    background: var(--surface);
  }
}

legend + * {
  margin-top: 2px;
}

/* Only a guardian's access can end because of age. */
form:has(#relationship [value='']:checked) .field:has(#endsAtAdulthood) {
  display: none;
}

::placeholder {
  color: var(--secondary-text);
}

.question {
  &[open] {
    padding-bottom: 12px;
  }

  &[open] summary > .icon {
    rotate: 180deg;
  }

  [data-kinds] {
    display: none;
  }

  &:has([value='yes_no']:checked) [data-kinds~='yes_no'],
  &:has([value='text']:checked) [data-kinds~='text'],
  &:has([value='choice']:checked) [data-kinds~='choice'] {
    display: block;
  }
}

/* The button of a form that spans several cards stays within reach. */
.content > form:not(.card) > .actions {
  position: sticky;
  bottom: 0;
  margin: -12px -4px;
  padding: 12px 4px;
  background: var(--background);
}
