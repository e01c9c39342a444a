import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { setThemeVariables } from './preview/setThemeVariables';
import { WideLayout } from './preview/WideLayout';

/** The height excludes a phone in landscape. */
const WIDE_WINDOW_QUERY = '(width >= 900px) and (height >= 500px)';

async function loadPage(): Promise<ReactElement> {
  const parameters = new URLSearchParams(location.search);
  if (parameters.has('reset')) {
    localStorage.clear();
    history.replaceState(null, '', '/');
  }
  setThemeVariables();

  const scenarioName = parameters.get('scenario');
  if (window.parent === window && matchMedia(WIDE_WINDOW_QUERY).matches) {
    return <WideLayout scenarioName={scenarioName} />;
  }
  // Skia's modules read the CanvasKit global as they load, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  const { loadPhonePage } = await import('./preview/loadPhonePage');
  return loadPhonePage(scenarioName);
}

loadPage().then(
  (page) => registerRootComponent(() => page),
  (error: Error) => {
    document.body.textContent = `The preview could not start. ${error.message}`;
    throw error;
  },
);
