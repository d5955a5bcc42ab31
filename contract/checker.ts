import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { assertHeaders, assertSuccess, fetchResponse, parseResponse, type HttpResponse } from './http';
import type { CheckerOptions } from './options';
import type { CheckResult } from './report';
import { getRoute, type RouteName, type RouteResponse } from './routes';

const HEADER_RULE = 'sends Cache-Control: no-store and no cookie';

export interface RouteRequest {
  id?: string;
  query?: Record<string, string>;
  body?: FormData | object;
  /** The default is a new key. */
  idempotencyKey?: string;
  omitsToken?: boolean;
}

class MissingPreconditionError extends Error {}

/** Skips the running check if the test account or an earlier check did not provide `value`. */
export function requirePrecondition<Value>(value: Value | undefined, description: string): Value {
  if (value === undefined) throw new MissingPreconditionError(`needs ${description}`);
  return value;
}

export function assertValue(name: string, actual: unknown, expected: unknown): void {
  assert(actual === expected, `${name} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`);
}

/** Sends requests as the app does, and collects the result of each check. */
export class Checker {
  readonly options: CheckerOptions;
  readonly results: CheckResult[] = [];
  accessToken = '';

  constructor(options: CheckerOptions) {
    this.options = options;
  }

  /** Returns the result of `verify`, or undefined if it throws. */
  async checkRule<Result>(
    route: RouteName,
    rule: string,
    verify: () => Result | Promise<Result>,
  ): Promise<Result | undefined> {
    try {
      const result = await verify();
      this.results.push({ route, rule, outcome: 'pass' });
      return result;
    } catch (error) {
      const outcome = error instanceof MissingPreconditionError ? 'skip' : 'fail';
      this.results.push({ route, rule, outcome, detail: (error as Error).message });
      return undefined;
    }
  }

  sendRequest(name: RouteName, request: RouteRequest = {}): Promise<HttpResponse> {
    const route = getRoute(name);
    const url = new URL(this.options.url + route.path.replace('{id}', encodeURIComponent(request.id ?? '')));
    url.search = new URLSearchParams(request.query).toString();

    const headers = new Headers({ 'Cache-Control': 'no-store' });
    if (!route.isPublic && !request.omitsToken) headers.set('Authorization', `Bearer ${this.accessToken}`);
    if (route.hasIdempotencyKey) headers.set('Idempotency-Key', request.idempotencyKey ?? randomUUID());
    if (route.body) headers.set('Content-Type', 'application/json');
    const body = request.body instanceof FormData ? request.body : JSON.stringify(request.body);
    return fetchResponse(url.href, { method: route.method, headers, body });
  }

  /** Throws unless the route succeeds and its response matches the schema. */
  async callRoute<Name extends RouteName>(name: Name, request?: RouteRequest): Promise<RouteResponse<Name>> {
    const response = await this.sendRequest(name, request);
    assertSuccess(response);
    // A separate result, so that a wrong header does not hide the route's other faults.
    if (!this.results.some(({ route, rule }) => route === name && rule === HEADER_RULE)) {
      await this.checkRule(name, HEADER_RULE, () => assertHeaders(response));
    }
    const schema = getRoute(name).response;
    return (schema ? parseResponse(response, schema) : response.bytes) as RouteResponse<Name>;
  }
}
