import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { loadCanvasKit } from './browser/loadCanvasKit';

// In a browser, CanvasKit must be loaded before the first import of Skia.
const LazyDevApp = lazy(async () => {
  if (Platform.OS === 'web') {
    await loadCanvasKit();
    // The browser's equivalent of the line-break strategies that AppText sets on a phone.
    document.body.style.setProperty('text-wrap-style', 'pretty');
  }
  const { DevApp } = await import('./DevApp');
  return { default: DevApp };
});

function DevRoot(): ReactElement {
  return (
    <Suspense>
      <LazyDevApp />
    </Suspense>
  );
}

registerRootComponent(DevRoot);
