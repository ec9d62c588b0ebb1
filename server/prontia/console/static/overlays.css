/* Menus, confirmations and the toast. */

.menu, .sheet {
  border: 0;
  background: var(--surface);
  color: var(--text);
  box-shadow: var(--strong-shadow);
}

.menu {
  inset: 60px 12px auto auto;
  min-width: 220px;
  padding: 8px;
  border-radius: 16px;

  > strong {
    display: block;
    padding: 8px 12px;
  }
}

.menu-item {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 12px;

  .icon {
    color: var(--primary);
  }

  &:hover {
    background: var(--background);
  }

  &[aria-current] {
    background: var(--tone-background);
    color: var(--tone-text);
    font-weight: 600;
  }
}

:is(.sheet, .navigation)::backdrop {
  background: var(--backdrop);
}

.sheet {
  width: 440px;
  padding: 24px;
  border-radius: 24px;

  .actions {
    justify-content: end;
  }

  @media (width < 600px) {
    width: 100%;
    margin-bottom: 0;
    border-radius: 24px 24px 0 0;
  }
}

.toast {
  position: fixed;
  inset: 9px 0 auto;
  z-index: 3;
  width: fit-content;
  max-width: calc(100% - 32px);
  margin: auto;
  box-shadow: var(--strong-shadow);
  font-weight: 600;
  pointer-events: none;
  animation: fade-out 220ms 4s forwards;
}

@keyframes fade-out {
  to {
    opacity: 0;
    visibility: hidden;
  }
}
