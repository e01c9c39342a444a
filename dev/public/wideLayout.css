.wide-layout {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 0 24px;
  color-scheme: light dark;
  background: var(--background);

  aside {
    flex: 0 1 680px;
    box-sizing: border-box;
    height: min(896px, 100%);
    padding: 16px 0 4px;
    overflow-y: auto;
    font: 14px/20px Nunito_400Regular;
  }

  h1 {
    margin-bottom: 12px;
    font: 22px/30px Nunito_700Bold;
  }
}

.phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 52px);
  border: 10px solid #10161c;
  border-radius: 32px;
  box-shadow:
    0 0 0 2px #3b4855,
    0 20px 48px rgb(3 8 13 / 30%);
}

.control-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  column-gap: 12px;
}

.control-section {
  display: grid;
  align-content: start;
  gap: 4px;
  margin-bottom: 12px;
  padding: 12px 16px;
  border: 1px solid var(--outlineVariant);
  border-radius: 12px;
  background: var(--surface);

  h2 {
    margin-bottom: 2px;
    color: var(--primary);
    font: 12px/16px Nunito_700Bold;
    letter-spacing: 0.8px;
    text-transform: uppercase;
  }

  button,
  strong {
    font: 14px/20px Nunito_700Bold;
  }

  .field select {
    width: 164px;
  }

  .key-value {
    font: 22px/30px Nunito_700Bold;
  }

  .notification {
    display: grid;
    padding: 10px 12px;
    border-radius: 12px;
    background: var(--surfaceVariant);
    color: inherit;
    font: inherit;
    text-align: left;
  }
}

/* A window that narrows after loading keeps its session and shows only the app. */
@media (width < 900px) {
  .wide-layout {
    padding: 0;

    aside {
      display: none;
    }
  }

  .phone-frame {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
}
