/* What Android draws in front of the app: Settings, the overlay and the countdown notification. */

.system-layer {
  font:
    16px/22px Roboto,
    system-ui,
    sans-serif;

  :where(button, select) {
    min-height: 48px;
  }
}

.system-settings {
  position: fixed;
  inset: 0;
  padding-bottom: 128px;
  overflow-y: auto;
  background: var(--surfaceVariant);

  header {
    display: flex;
    align-items: center;
    padding: 4px 8px;
    color: var(--onSurfaceVariant);
    font-size: 14px;
  }

  h1 {
    margin: 104px 24px 16px;
    font-size: 32px;
    font-weight: 400;
    line-height: 40px;
  }

  header button,
  .field {
    background: none;
    color: var(--onSurface);
  }

  .field {
    width: 100%;
    min-height: 64px;
    padding: 0 24px;
    border-radius: 0;
  }
}

.picker[open] {
  position: fixed;
  z-index: 1;
  inset: 0;
  display: grid;
  place-items: center;
  width: auto;
  height: auto;
  border: 0;
  background: var(--backdrop);
  color: inherit;

  form {
    width: 288px;
    padding: 24px;
    border-radius: 28px;
    background: var(--raisedSurface);
  }

  input {
    width: 100%;
    margin: 12px 0 20px;
    padding: 12px;
    font-size: 28px;
    line-height: 36px;
  }

  .button-row {
    justify-content: end;
  }
}

.countdown-overlay {
  position: fixed;
  top: 56px;
  left: 50%;
  display: grid;
  gap: 0 16px;
  width: max-content;
  max-width: calc(100% - 24px);
  padding: 12px 20px;
  border-radius: 16px;
  background: rgb(10 61 94 / 85%);
  color: #fff;
  font-size: 14px;
  text-align: left;
  translate: -50%;

  > * {
    grid-column: 2;
  }

  strong {
    font-size: 18px;
  }

  .count {
    grid-area: 1 / 1 / span 3;
    align-self: center;
    min-width: 2ch;
    color: #ffc857;
    font-size: 40px;
    font-weight: 700;
    text-align: center;
  }
}

.countdown-notification {
  position: fixed;
  inset: auto 12px 12px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 16px 12px 20px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 4px 16px rgb(3 8 13 / 25%);
  animation: heads-up 300ms ease-out;

  .hint {
    font-size: 13px;
    line-height: 18px;
  }
}

@keyframes heads-up {
  from {
    translate: 0 120%;
  }
}

/* In landscape, both windows move beside the picker. */
@media (orientation: landscape) {
  .countdown-overlay,
  .countdown-notification {
    right: 12px;
    left: auto;
    max-width: calc(50% - 168px);
    translate: none;
  }
}
