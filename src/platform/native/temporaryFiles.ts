import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { convertUriToPath } from './fileUri';

/**
 * The files of the picker, resizer, transcoder, recorder, downloads and share sheet. Other libraries
 * keep state in the same directories, such as Sentry's unsent reports.
 */
const TEMPORARY_NAME_PATTERN =
  /^jiwar_shared_|^rn_image_picker|^thumbnails$|\.(csv|download|gif|heic|jpe?g|m4a|m4v|mov|mp4|png|webp)$/i;

/** On iOS, `/var` is a link to `/private/var`, and libraries return either form. */
function normalisePath(path: string): string {
  return path.replace(/^\/private\//, '/').replace(/\/$/, '');
}

/** On Android, both constants are the same directory. */
function listTemporaryDirectories(): string[] {
  return [
    ...new Set(
      [CachesDirectoryPath, TemporaryDirectoryPath].map(normalisePath),
    ),
  ];
}

let sharedFileCount = 0;

/** Resolves to a directory for one file, so that concurrent exports with the same name never append to each other. */
export async function createSharedFileDirectory(): Promise<string> {
  sharedFileCount += 1;
  const path = `${CachesDirectoryPath}/jiwar_shared_${sharedFileCount}`;
  await mkdir(path);
  return path;
}

/** `unlink` rejects for an absent path, which a concurrent deletion can also cause. */
export async function deletePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

export async function deleteTemporaryFile(uri: string): Promise<void> {
  const path = normalisePath(convertUriToPath(uri));
  if (
    listTemporaryDirectories().some(directory =>
      path.startsWith(`${directory}/`),
    )
  ) {
    // A file that cannot be deleted now is deleted at the next launch.
    await unlink(path).catch(() => {});
  }
}

export async function deleteAllTemporaryFiles(): Promise<void> {
  const entries = await Promise.all(
    listTemporaryDirectories().map(directory => readDir(directory)),
  );
  await Promise.all(
    entries
      .flat()
      .filter(({ name }) => TEMPORARY_NAME_PATTERN.test(name))
      .map(({ path }) => deletePath(path)),
  );
}
