import type { Dependencies } from '../types/dependencies';
import type { CaptureTarget } from '../types/images';
import type { ShareResult } from '../types/sharing';
import { prepareTemporaryPath } from './files/temporaryFiles';
import { assertPro } from './pro/gates';

export async function shareImage(
  dependencies: Dependencies,
  target: CaptureTarget,
): Promise<ShareResult> {
  const { cacheFiles, clock, database, shareSheet, viewCapturer } =
    dependencies;
  await database.runRead(executor => assertPro(executor, 'imageExport'));

  // The timestamp keeps an earlier image intact while its share target still reads it.
  const fileName = `backsoon-${clock.getNow().getTime()}.png`;
  const path = await prepareTemporaryPath(dependencies, fileName);
  await cacheFiles.copyFromUri(await viewCapturer.captureView(target), path);
  return shareSheet.shareFile({
    uri: cacheFiles.getFileUri(path),
    fileName,
    mimeType: 'image/png',
  });
}
