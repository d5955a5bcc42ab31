import type { AxiosRequestConfig } from 'axios';
import type { LocalFile, Unsubscribe } from './common.port';

export interface HttpTransport {
  adapter: AxiosRequestConfig['adapter'];
  /** Builds a body for `adapter` with `fields` as text parts and `file` as the last part, named "file". */
  createMultipartBody(fields: Record<string, string>, file: LocalFile): Promise<unknown>;
}

/** What the OS reports about its network interfaces. It says nothing about the backend. */
export interface Connectivity {
  isConnected(): Promise<boolean>;
  /** May fire repeatedly with the same value, and does not fire on subscription. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}
