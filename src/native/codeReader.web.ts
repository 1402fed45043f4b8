/** Left alone, the browser's reader would fetch its WebAssembly from a CDN. The build serves it. */
const overrides = { locateFile: () => '/scan/zxing_reader.wasm' };

/** Loads the reader now, because expo-camera would swallow a failure and scan nothing for ever. */
export async function prepareCodeReader(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
    purgeZXingModule();
    throw error;
  });
}
