declare const CanvasKitInit: () => Promise<unknown>;

/**
 * Defines the global that Skia reads when it is first imported in a browser. Skia's own LoadSkiaWeb
 * imports `fs`, which breaks the iOS and Android bundles of the dev entry.
 */
export async function loadCanvasKit(): Promise<void> {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = '/canvaskit.js';
    script.onload = resolve;
    script.onerror = reject;
    document.head.append(script);
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
