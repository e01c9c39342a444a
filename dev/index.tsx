import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

async function startPhonePage(): Promise<void> {
  // Skia's modules read the CanvasKit global as they load, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  const { loadPhonePage } = await import('./preview/loadPhonePage');
  const page = await loadPhonePage();
  registerRootComponent(() => page);
}

void startPhonePage();
