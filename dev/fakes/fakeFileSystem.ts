import type { FileSystem } from '../../src/platform/files';
import {
  SAMPLE_NAMES,
  type GetSampleUri,
  type SampleName,
} from './samples/sampleNames';

const DOWNLOAD_SIZE_BYTES = 200_000;

interface FakeFile {
  sampleName: SampleName;
  sizeBytes: number;
  /** Set for recordings. */
  durationMs?: number;
}

export type DocumentEntry = [relativePath: string, file: FakeFile];

/** Keeps documents across page reloads. */
export interface DocumentPersistence {
  loadDocuments(): DocumentEntry[];
  saveDocuments(entries: DocumentEntry[]): void;
}

export interface FakeFileSystem extends FileSystem {
  /** Returns the new file's URI. */
  createTemporaryFile(file: FakeFile): string;
  /** Throws if `uri` does not resolve. */
  readFile(uri: string): FakeFile;
  /** Invalidates every document URI returned so far, as an iOS update does. */
  moveDocumentsDirectory(): void;
  /** Returns URIs. */
  listTemporaryFiles(): string[];
  /** Returns relative paths. */
  listDocuments(): string[];
}

/** A file's URI is its sample's URI with the path as the fragment, so `Image` can load it. */
export function createFakeFileSystem(
  getSampleUri: GetSampleUri,
  persistence?: DocumentPersistence,
): FakeFileSystem {
  const documents = new Map(persistence?.loadDocuments());
  const temporaryFiles = new Map<string, FakeFile>();
  let directoryVersion = 1;
  let temporaryFileCount = 0;

  function listDocuments(): string[] {
    return [...documents.keys()];
  }

  function getDocumentUri(relativePath: string): string {
    const file = documents.get(relativePath);
    const contentUri = file ? getSampleUri(file.sampleName) : 'data:,';
    return `${contentUri}#documents-${directoryVersion}/${relativePath}`;
  }

  function findFile(uri: string): FakeFile | undefined {
    const relativePath = listDocuments().find(
      path => getDocumentUri(path) === uri,
    );
    return relativePath ? documents.get(relativePath) : temporaryFiles.get(uri);
  }

  function readFile(uri: string): FakeFile {
    const file = findFile(uri);
    if (!file) {
      throw new Error(`No file exists at uri=${uri}`);
    }
    return file;
  }

  function writeDocument(relativePath: string, file: FakeFile): void {
    documents.set(relativePath, file);
    persistence?.saveDocuments([...documents]);
  }

  return {
    getDocumentUri,
    listDocuments,
    readFile,
    hasFile: async uri => findFile(uri) !== undefined,
    getSizeBytes: async uri => readFile(uri).sizeBytes,
    async copyToDocuments(sourceUri, relativePath) {
      writeDocument(relativePath, readFile(sourceUri));
    },
    async downloadToDocuments(url, relativePath) {
      const sampleName = SAMPLE_NAMES.find(name => url === getSampleUri(name));
      if (!sampleName) {
        throw new Error(`url=${url} is not the URI of a sample`);
      }
      writeDocument(relativePath, {
        sampleName,
        sizeBytes: DOWNLOAD_SIZE_BYTES,
      });
    },
    listDocumentFiles: async directory =>
      [...documents]
        .filter(([relativePath]) => relativePath.startsWith(`${directory}/`))
        .map(([relativePath, { sizeBytes }], writeIndex) => ({
          relativePath,
          sizeBytes,
          modifiedAtMs: writeIndex,
        })),
    async deleteDocument(relativePath) {
      listDocuments()
        .filter(
          path => path === relativePath || path.startsWith(`${relativePath}/`),
        )
        .forEach(path => documents.delete(path));
      persistence?.saveDocuments([...documents]);
    },
    createTemporaryFile(file) {
      temporaryFileCount += 1;
      const uri = `${getSampleUri(file.sampleName)}#temporary/${temporaryFileCount}`;
      temporaryFiles.set(uri, file);
      return uri;
    },
    moveDocumentsDirectory() {
      directoryVersion += 1;
    },
    listTemporaryFiles: () => [...temporaryFiles.keys()],
    async deleteTemporaryFile(uri) {
      temporaryFiles.delete(uri);
    },
    deleteAllTemporaryFiles: async () => temporaryFiles.clear(),
  };
}
