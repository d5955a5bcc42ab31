import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import type { ClientCase } from '../domain/client-case';
import type { ServerSession } from '../domain/sessions';
import type { BackendState } from '../state';

export interface BackendEnv {
  Bindings: HttpBindings;
  Variables: {
    state: BackendState;
    /** In the form of the contract, such as "GET /threads/{id}"; undefined for an unknown path. */
    route: string | undefined;
    /** The JSON body, or the text fields of a multipart body. */
    body: unknown;
    /** The multipart part named `file`. */
    file: Buffer<ArrayBuffer> | undefined;
    /** Resolves when `delayMs` has elapsed since the request arrived. */
    delay: Promise<void>;
    /** Set on routes with a bearer token. */
    session: ServerSession;
    /** Set on routes with a bearer token, and under /dev/clients/. */
    client: ClientCase;
    /** Set on routes with an Idempotency-Key. */
    clientRef: string;
  };
}

export type BackendContext = Context<BackendEnv>;
