import { err, ok, ResultAsync, type Result } from 'neverthrow';
import type { ZodType } from 'zod';

import { TIMEOUT, toFailure, UNREACHABLE, type ApiFailure } from './failure.ts';
import { parseJson } from './parseJson.ts';

export const TIMEOUT_MS = 8000;

interface ReplyHeaders {
  get(name: string): string | null;
}

interface FetchOptions {
  method: string;
  headers: Record<string, string>;
  body: string | Uint8Array<ArrayBuffer> | undefined;
  signal: AbortSignal;
}

/** The part of `fetch` that the client uses. */
export type Fetch = (
  url: string,
  options: FetchOptions,
) => Promise<{ ok: boolean; status: number; headers: ReplyHeaders; text(): Promise<string> }>;

interface HttpRequest {
  method: 'GET' | 'HEAD' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Values that are `undefined` are left out. */
  query?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string>;
  json?: unknown;
  bytes?: Uint8Array<ArrayBuffer>;
  timeoutMs?: number;
  /** Ends the request early, as its time-out would. */
  signal?: AbortSignal;
}

interface HttpReply {
  status: number;
  headers: ReplyHeaders;
  /** The parsed JSON, or `undefined` when there is none. */
  body: unknown;
}

export interface Http {
  /** Sends a request and checks the body of its reply. Pass `z.void()` for an empty one. */
  call<Reply>(request: HttpRequest, replySchema: ZodType<Reply>): ResultAsync<Reply, ApiFailure>;
  /** For the few calls that need the reply's status or headers. */
  send(request: HttpRequest): ResultAsync<HttpReply, ApiFailure>;
}

interface HttpDependencies {
  fetch: Fetch;
  /** With no trailing slash. */
  serverUrl: string;
  token?: string;
  /** Called when the server no longer accepts the token. */
  onSignedOut?: () => void;
}

export function createHttp({ fetch, serverUrl, token, onSignedOut }: HttpDependencies): Http {
  async function exchange(request: HttpRequest): Promise<Result<HttpReply, ApiFailure>> {
    const timeout = new AbortController();
    const giveUp = (): void => timeout.abort();
    const timer = setTimeout(giveUp, request.timeoutMs ?? TIMEOUT_MS);
    request.signal?.addEventListener('abort', giveUp);

    try {
      const response = await fetch(serverUrl + request.path + toQueryString(request.query), {
        method: request.method,
        headers: headersOf(request, token),
        body: request.bytes ?? JSON.stringify(request.json),
        signal: timeout.signal,
      });
      const { status, headers } = response;
      const body = parseJson(await response.text());

      if (!response.ok) return err(toFailure(status, body, headers.get('Retry-After')));
      return ok({ status, headers, body });
    } catch {
      return err(timeout.signal.aborted ? TIMEOUT : UNREACHABLE);
    } finally {
      clearTimeout(timer);
      request.signal?.removeEventListener('abort', giveUp);
    }
  }

  function send(request: HttpRequest): ResultAsync<HttpReply, ApiFailure> {
    return new ResultAsync(exchange(request)).orTee((failure) => {
      if (failure.code === 'unauthenticated') onSignedOut?.();
    });
  }

  return {
    send,
    call: (request, replySchema) =>
      send(request).andThen(({ body }) => {
        const reply = replySchema.safeParse(body);
        // A success in another shape was not sent by our server.
        return reply.success ? ok(reply.data) : err(UNREACHABLE);
      }),
  };
}

function headersOf(request: HttpRequest, token: string | undefined): Record<string, string> {
  const headers = { ...request.headers };

  if (token) headers['Authorization'] = `Bearer ${token}`;
  if (request.json !== undefined) headers['Content-Type'] = 'application/json';
  if (request.bytes) headers['Content-Type'] = 'application/octet-stream';

  return headers;
}

function toQueryString(query: HttpRequest['query'] = {}): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) parameters.append(name, String(value));
  }

  const text = parameters.toString();
  return text === '' ? '' : `?${text}`;
}
