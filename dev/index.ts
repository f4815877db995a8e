// `expo` must load first, since it sets up `import()`.
import { registerRootComponent } from 'expo';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

async function start(): Promise<void> {
  // Skia must be ready before any module that draws with it loads.
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKit).uri });
  const { startPreview } = await import('./preview');
  registerRootComponent(startPreview());
}

void start();
