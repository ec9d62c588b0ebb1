/* Cards, rows, buttons and the other parts of a page. A tone class colours any of them. */

.card {
  padding: clamp(16px, 2.5vw, 24px);
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--shadow);
}

ul.card {
  padding-block: 4px;
}

.rows > li + li {
  border-top: 1px solid var(--divider);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 68px;
  padding-block: 10px;

  > .icon {
    color: var(--secondary-text);
  }
}

a.row:is(:hover, :active) :is(strong, .row > .icon) {
  color: var(--primary);
}

.row-body {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  min-width: 0;

  > :first-child {
    flex: 1 1 auto;
    min-width: 0;
  }
}

.row-end {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  min-width: 0;

  @media (width < 600px) {
    width: 100%;
  }
}

.tile, .avatar, .pill, .banner {
  background: var(--tone-background);
  color: var(--tone-text);
}

.tile, .avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  font-weight: 600;
}

.avatar {
  border-radius: 50%;
}

.pill {
  padding: 4px 10px;
  border-radius: 20px;
  overflow-wrap: anywhere;
  font-size: 0.75rem;
  font-weight: 600;
}

.banner {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  line-height: 1.55;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 20px;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 0.9375rem;
  font-weight: 600;
  text-align: center;

  &.tonal {
    background: var(--tone-background);
    color: var(--tone-text);
  }

  &:hover {
    filter: brightness(0.95);
  }

  &:active, &:disabled, [aria-busy] & {
    opacity: 0.6;
  }
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 4px 16px;
  border: 1px solid var(--divider);
  border-radius: 22px;
  background: var(--surface);
  cursor: pointer;

  &:hover {
    border-color: var(--primary);
  }

  &[aria-current] {
    border-color: var(--primary);
    background: var(--primary);
    color: var(--on-primary);
  }

  &:has(:checked) {
    border-color: var(--primary);
    background: var(--tone-background);
    color: var(--tone-text);
  }
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 40px;
  text-align: center;

  .avatar {
    width: 80px;
    height: 80px;
    margin-bottom: 8px;
  }

  .avatar .icon {
    width: 36px;
    height: 36px;
  }

  p {
    max-width: 420px;
    margin-bottom: 8px;
  }
}

.counters {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  padding-inline: 0;
  text-align: center;

  div {
    padding-inline: 6px;
  }

  div + div {
    border-left: 1px solid var(--divider);
  }

  strong {
    color: var(--primary);
    font-size: 1.625rem;
  }
}

.shortcuts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  gap: 12px;

  a {
    display: grid;
    align-content: start;
    justify-items: center;
    gap: 8px;
    padding: 16px 8px;
    font-weight: 600;
    text-align: center;
  }

  a:hover, .icon {
    color: var(--primary);
  }
}

progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--divider);
  appearance: none;

  &::-webkit-progress-bar {
    background: none;
  }

  &::-webkit-progress-value {
    background: var(--accent);
  }

  &::-moz-progress-bar {
    background: var(--accent);
  }
}
