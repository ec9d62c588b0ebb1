/* The header, the navigation and the page's columns. Rules are for phones unless stated. */

.top-bar {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  align-items: center;
  height: 64px;
  padding: 0 8px;
  background: var(--header);
  color: var(--on-header);
}

.top-bar-item {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  height: 44px;
  padding: 0 8px;
  border-radius: 12px;
  outline-color: var(--on-header);
  font-weight: 600;

  &:hover {
    background: var(--header-inset);
  }

  .avatar {
    width: 36px;
    height: 36px;
  }
}

.clinic-name {
  min-width: 0;
  margin-right: auto;
  font-size: 1rem;

  span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.navigation {
  inset: 0 auto 0 0;
  width: 272px;
  height: 100%;
  margin: 0;
  padding: 12px;
  border: 0;
  background: var(--surface);
  color: inherit;

  h2 {
    padding: 12px 12px 2px;
    color: var(--secondary-text);
    font-size: 0.75rem;
  }
}

.content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  max-width: 920px;
  margin: 0 auto;
  padding: 16px 16px 48px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 24px;

  > :first-child {
    flex: 1 1 280px;
    min-width: 0;
  }

  p {
    margin-top: 4px;
  }
}

.back-link {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  margin: -12px 0 0 -6px;
  color: var(--primary);
  font-weight: 600;
}

.hero {
  margin-bottom: -64px;
  padding-bottom: 24px;
  border-bottom-right-radius: 88px;
  background: var(--header);
  color: var(--on-header);

  .content {
    gap: 4px;
  }
}

.standalone {
  .top-bar {
    justify-content: end;
  }

  .content {
    max-width: 460px;
    padding-inline: 16px;
  }

  .hero .icon {
    width: 56px;
    height: 56px;
    margin-bottom: 12px;
  }

  .hero strong {
    font-size: 2.125rem;
    line-height: 1.2;
  }

  h1 {
    font-size: 1.125rem;
  }
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 300px), 1fr));
  align-items: start;
  gap: 16px;

  &.narrow {
    grid-template-columns: repeat(auto-fit, minmax(min(100%, 152px), 1fr));
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;

  > form {
    display: contents;
  }

  .button {
    min-width: 120px;
  }
}

.centered {
  justify-content: center;
  text-align: center;
}

@media (width < 900px) {
  .desktop-only {
    display: none;
  }
}

@media (width < 600px) {
  .actions, .actions .button {
    flex-grow: 1;
  }
}

@media (width >= 600px) {
  .byline {
    text-align: right;
  }
}

@media (width >= 900px) {
  .phone-only {
    display: none;
  }

  .brand {
    justify-content: start;
    width: 256px;
    padding-left: 14px;
    font-size: 1.25rem;

    .icon {
      width: 28px;
      height: 28px;
    }
  }

  .navigation {
    top: 64px;
    display: block;
    width: 264px;
    height: calc(100% - 64px);
    border-right: 1px solid var(--divider);
  }

  .navigation + main {
    margin-left: 264px;
  }

  .content {
    padding: 32px 32px 48px;
  }

  .hero {
    margin-bottom: -80px;
  }
}
