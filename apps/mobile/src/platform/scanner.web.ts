import { Asset } from 'expo-asset';

/** Points the reader that expo-camera falls back on at our own copy of its WebAssembly, not at a CDN. */
export async function prepareScanner(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  const { uri } = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { locateFile: () => uri } });
}
