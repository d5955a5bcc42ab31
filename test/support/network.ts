import { setImmediate } from 'node:timers/promises';
import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { createEmitter } from '@/dev/emitter';
import type { HttpTransport } from '@/ports/network.port';
import { createNodeTransport } from './node-transport';

export interface Exchange {
  /** As in `POST /threads/{id}/messages`. */
  route: string;
  config: InternalAxiosRequestConfig;
  /** Whether the app still waits for the response. */
  isPending: boolean;
  /** The response that the app received. Its `data` is not parsed. */
  response?: AxiosResponse;
}

type Stage = 'request' | 'response';

function getRoute({ method = '', url = '' }: InternalAxiosRequestConfig) {
  const path = url.replace(/\?.*/, '').replace(/^(\/(?!auth)[^/]+)\/[^/]+/, '$1/{id}');
  return `${method.toUpperCase()} ${path}`;
}

/**
 * The link between the phone and the backend. It carries real HTTP, one exchange at a time and only
 * during `drain`, so that every interleaving is chosen by the test and can be repeated.
 */
export class Network {
  isReachable = true;
  exchanges: Exchange[] = [];
  readonly requestStarts = createEmitter<[Exchange]>();
  /** A held request still reaches the backend on release, even if its sender has given up or was killed. */
  readonly heldTransfers: (() => Promise<void>)[] = [];
  rewriteBody = (body: string) => body;
  private holds: { route: string; stage: Stage }[] = [];
  private readonly queuedTransfers: (() => Promise<void>)[] = [];

  /** Holds the next request or response of `route` until it is released. */
  holdNext(stage: Stage, route: string) {
    this.holds.push({ route, stage });
  }

  clearHolds() {
    this.holds = [];
  }

  releaseHeld(startIndex = 0, count = Infinity) {
    this.queuedTransfers.push(...this.heldTransfers.splice(startIndex, count));
  }

  /** Resolves when the app can do nothing more without a timer, an event or a held transfer. */
  async drain() {
    do {
      await this.queuedTransfers.shift()?.();
      // The in-memory ports use only microtasks, which all run before this resolves.
      await setImmediate();
    } while (this.queuedTransfers.length > 0);
  }

  private scheduleTransfer(stage: Stage, route: string, transfer: () => Promise<void>) {
    const hold = this.holds.find((candidate) => candidate.stage === stage && candidate.route === route);
    this.holds = this.holds.filter((candidate) => candidate !== hold);
    (hold ? this.heldTransfers : this.queuedTransfers).push(transfer);
  }

  createTransport(processSignal: AbortSignal, readFile: (uri: string) => Promise<Uint8Array>): HttpTransport {
    const transport = createNodeTransport(readFile);
    processSignal.addEventListener('abort', () => {
      for (const exchange of this.exchanges) exchange.isPending = false;
    });

    const sendToBackend = async (config: InternalAxiosRequestConfig) => {
      if (!this.isReachable) return null;
      // axios throttles progress events with real timers.
      const { signal, onUploadProgress, onDownloadProgress, ...detachedConfig } = config;
      return (transport.adapter as AxiosAdapter)(detachedConfig).catch(() => null);
    };

    const adapter: AxiosAdapter = (config) =>
      new Promise((resolve, reject) => {
        if (processSignal.aborted) return;
        const exchange: Exchange = { route: getRoute(config), config, isPending: true };
        const settleExchange = (response: AxiosResponse | null) => {
          if (!exchange.isPending) return;
          exchange.isPending = false;
          if (!response) return reject(new Error(`${exchange.route} got no response.`));
          const data = typeof response.data === 'string' ? this.rewriteBody(response.data) : response.data;
          exchange.response = { ...response, data };
          resolve({ ...exchange.response });
        };

        this.requestStarts.emit(exchange);
        this.exchanges.push(exchange);
        config.signal?.addEventListener?.('abort', () => settleExchange(null));
        this.scheduleTransfer('request', exchange.route, async () => {
          const response = await sendToBackend(config);
          this.scheduleTransfer('response', exchange.route, async () => settleExchange(response));
        });
      });
    return { ...transport, adapter };
  }
}
