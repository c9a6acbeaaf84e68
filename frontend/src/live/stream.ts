import { RESOURCES, type LiveMessage } from '@waste/core';
import { createParser } from 'eventsource-parser';
import type { Http } from '../api';
import { calls } from '../api/calls';

/** As much of `fetch` as a stream needs. The phone passes Expo's, since React Native's own cannot stream. */
export type StreamFetch = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<Pick<Response, 'status' | 'body'> & { headers: Pick<Headers, 'get'> }>;

export interface StreamOptions {
  http: Pick<Http, 'token' | 'serverUrl'>;
  fetch: StreamFetch;
  signal: AbortSignal;
  /** Anything came, be it only a heartbeat. */
  onSignOfLife: () => void;
  onMessage: (message: LiveMessage) => void;
}

/** Reads one connection until it ends. Rejects if it cannot be opened, or breaks. */
export async function readStream({ http, fetch, signal, onSignOfLife, onMessage }: StreamOptions): Promise<void> {
  const { path, produces = '' } = calls.stream;
  const open = (token: string) =>
    fetch(`${http.serverUrl()}/api${path}`, {
      headers: { Accept: produces, Authorization: `Bearer ${token}` },
      signal,
    });

  const token = await http.token();
  let response = await open(token);
  if (response.status === 401) response = await open(await http.token(token));
  // A Wi-Fi login page answers 200 too.
  if (!response.body || !response.headers.get('content-type')?.startsWith(produces))
    throw new Error(`The stream answered ${response.status}`);

  const parser = createParser({
    onEvent({ data }) {
      // A newer server may name a resource that this version does not know.
      const message = JSON.parse(data) as LiveMessage;
      if (RESOURCES.includes(message.resource)) onMessage(message);
    },
  });
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  for (let chunk = await reader.read(); !chunk.done && !signal.aborted; chunk = await reader.read()) {
    onSignOfLife();
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}
