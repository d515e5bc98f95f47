import scriptUrl from 'canvaskit-wasm/bin/full/canvaskit.js?url';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

declare function CanvasKitInit(options: {
  locateFile(): string;
}): Promise<unknown>;

/** CanvasKit is loaded as a plain script, since bundling it pulls in Node's `fs`. */
export async function loadSkia(): Promise<void> {
  await new Promise((onload, onerror) => {
    const script = document.createElement('script');
    document.head.append(
      Object.assign(script, {src: scriptUrl, onload, onerror}),
    );
  });
  const CanvasKit = await CanvasKitInit({locateFile: () => wasmUrl});
  Object.assign(globalThis, {CanvasKit});
}
