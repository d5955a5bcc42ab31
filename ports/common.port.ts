export type Unsubscribe = () => void;

/** A plaintext file on the phone. */
export interface LocalFile {
  uri: string;
  fileName: string;
  mimeType: string;
}
