import type { LocalFile } from './common.port';

/** A temporary copy that the app owns. Camera photos have no `fileName`. */
export interface PickedFile {
  uri: string;
  fileName: string | null;
}

/** A cancelled picker resolves to an empty array. */
export interface FilePickers {
  takePhoto(): Promise<PickedFile[] | 'denied'>;
  pickPhotos(): Promise<PickedFile[]>;
  pickDocuments(): Promise<PickedFile[]>;
  /** The result of a picker behind which the OS killed the app. It is returned only once. */
  takePendingFiles(): Promise<PickedFile[]>;
}

export interface ImageEncoding {
  mimeType: 'image/jpeg' | 'image/png';
  quality: number;
  /** Absent when the image keeps its dimensions. */
  resizeTo?: { width: number; height: number };
}

/** `width` and `height` are the upright dimensions. */
export interface DecodedImage {
  width: number;
  height: number;
  /** Encodes the upright pixels without metadata and resolves to the URI of a temporary file. */
  encode(encoding: ImageEncoding): Promise<string>;
  release(): void;
}

export interface ImageCodec {
  /** Decodes JPEG, PNG and HEIC, whatever the file's extension. Rejects when it cannot. */
  decode(uri: string): Promise<DecodedImage>;
}

export interface FileExporter {
  share(file: LocalFile): Promise<void>;
  /** Copies `file` to a directory that the user picks. Resolves to false when the user cancels. */
  save(file: LocalFile): Promise<boolean>;
}

export interface PdfPrinter {
  /** Renders a self-contained HTML document on A4 and resolves to the URI of a temporary PDF. */
  printHtml(html: string): Promise<string>;
}
