import type { Dependencies } from '../../types/dependencies';

/** A directory of `cacheFiles`. It is emptied at launch, since a share target reads its file late. */
export const TEMPORARY_DIRECTORY = 'temporary';

/** Resolves to a path in `cacheFiles` at which no file exists. `fileName` must not hold user input. */
export async function prepareTemporaryPath(
  { cacheFiles }: Dependencies,
  fileName: string,
): Promise<string> {
  const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
  await cacheFiles.deleteFile(path);
  return path;
}
