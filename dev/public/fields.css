/* Form elements of the controls and of the simulated system screens. Nothing here styles the app. */

.simulation {
  color-scheme: light dark;
  color: var(--onSurface);

  * {
    box-sizing: border-box;
  }
}

:where(.simulation) {
  :where(h1, h2, p) {
    margin: 0;
  }

  :where(button, select, input) {
    min-height: 32px;
    padding: 0 8px;
    border: 1px solid var(--outlineVariant);
    border-radius: 8px;
    background: var(--background);
    color: inherit;
    font: inherit;
  }

  :where(button) {
    padding: 6px 16px;
    border: 0;
    border-radius: 24px;
    background: var(--primaryContainer);
    color: var(--onPrimaryContainer);
    cursor: pointer;
  }

  button:active {
    opacity: 0.7;
  }

  :disabled {
    opacity: 0.45;
    cursor: default;
  }

  :focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: 1px;
  }

  [role='switch'] {
    flex: none;
    width: 40px;
    min-height: 24px;
    margin: 0;
    border: 0;
    border-radius: 12px;
    appearance: none;
    background: radial-gradient(circle, var(--surface) 8px, transparent 9px) left / 24px no-repeat
      var(--outline);
    cursor: pointer;
    transition: background-position 120ms;

    &:checked {
      background-color: var(--primary);
      background-position: right;
    }
  }
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 30px;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;

  > :is(select, input) {
    flex: 1;
    width: 48px;
  }
}

.hint {
  color: var(--onSurfaceVariant);
}
