export interface DocumentFile {
  relativePath: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/**
 * Files in the app's documents and temporary directories. iOS moves them on update,
 * so callers persist `relativePath`, never a URI.
 */
export interface FileSystem {
  getDocumentUri(relativePath: string): string;
  /** Creates missing parent directories. */
  copyToDocuments(sourceUri: string, relativePath: string): Promise<void>;
  /** Like `copyToDocuments` for an HTTP URL. A failure leaves no file. */
  downloadToDocuments(url: string, relativePath: string): Promise<void>;
  /** An absent directory has no files. */
  listDocumentFiles(directory: string): Promise<DocumentFile[]>;
  /** Deletes a file, or a directory recursively. An absent path is not an error. */
  deleteDocument(relativePath: string): Promise<void>;
  /** Never rejects, and ignores a URI outside the app's temporary directories, such as a gallery file. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Deletes every file that the picker, the media processor, the recorder and file sharing wrote. */
  deleteAllTemporaryFiles(): Promise<void>;
  hasFile(uri: string): Promise<boolean>;
  getSizeBytes(uri: string): Promise<number>;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface ShareableFile {
  appendText(text: string): Promise<void>;
  /** Dismissing the sheet is not an error. */
  openShareSheet(): Promise<void>;
}

export interface FileSharing {
  /** Starts a file that is written in parts. */
  createTextFile(file: TextFile): Promise<ShareableFile>;
  /** Opens the system share sheet. Dismissing the sheet is not an error. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Like `shareTextFile`, for a message. */
  shareText(text: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** Null if the file is larger than `maxSizeBytes`. */
  bytes: Uint8Array | null;
}

export interface DocumentPicker {
  /** Opens the system file picker. Resolves to null if the user cancels. */
  pickFile(maxSizeBytes: number): Promise<PickedFile | null>;
}

export interface FileUploadRequest {
  fileUri: string;
  url: string;
  headers: Record<string, string>;
  onProgress(fraction: number): void;
  abortSignal?: AbortSignal;
}

export interface FileUploader {
  /** Streams a file as the body of a PUT request. Rejects on network failure or abort. */
  putFile(request: FileUploadRequest): Promise<{ statusCode: number }>;
}
