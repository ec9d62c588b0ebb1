export interface FileLocation {
  directory: string;
  fileName: string;
}

export interface DownloadRequest extends FileLocation {
  url: string;
  headers: Record<string, string>;
  timeoutMs: number;
}

/** `uri` is null unless `status` is 200. */
interface DownloadResult {
  status: number;
  uri: string | null;
}

/** Files in the app's private cache. */
export interface FileStore {
  /** Rejects if no response arrives. A failure keeps an existing file. */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
  findFileUri(location: FileLocation): Promise<string | null>;
  /** Deletes files outside `retainedDirectories` or older than `maxAgeMs`. */
  purgeFiles(retainedDirectories: string[], maxAgeMs: number): Promise<void>;
  /** Opens the share sheet. Dismissing it is not an error. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Converts a file or data URI to what this platform's FormData uploads. */
  createUploadPart(uri: string, mimeType: string): Promise<Blob>;
}

export interface PickedImage {
  uri: string;
  mimeType: string;
}

export type ImagePickerResult =
  | {status: 'picked'; images: PickedImage[]}
  | {status: 'cancelled' | 'denied' | 'failed'};

export interface ImagePicker {
  pickImages(source: 'camera' | 'library'): Promise<ImagePickerResult>;
  /** Deletes the temporary copies that `pickImages` made. */
  deletePickedImages(): Promise<void>;
}
