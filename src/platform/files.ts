/**
 * Files in the app's documents directory. iOS moves that directory on update,
 * so callers persist `relativePath`, never a URI.
 */
export interface FileSystem {
  getDocumentUri(relativePath: string): string;
  /** Creates missing parent directories. */
  copyToDocuments(sourceUri: string, relativePath: string): Promise<void>;
  /** Deletes a file, or a directory recursively. An absent path is not an error. */
  deleteDocument(relativePath: string): Promise<void>;
  hasFile(uri: string): Promise<boolean>;
  getSizeBytes(uri: string): Promise<number>;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface FileSharing {
  /** Opens the system share sheet. Dismissing the sheet is not an error. */
  shareTextFile(file: TextFile): Promise<void>;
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
