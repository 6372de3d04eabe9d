import { signedOutCode, socketPath, type ClientFrame, type ServerFrame } from '@petri/contract/socket';
import { serverUrl } from '@/constants/config';
import { usePreferences } from '@/store/preferences';
import { reportEvent } from '../crashReports';

const pingMs = 25_000;
const backoff = { firstMs: 500, longestMs: 30_000 };

/** `closed` is the app's own frame: the connection is gone, and `ready` follows once it is back. */
export type Frame = ServerFrame | { type: 'closed' };

const handlers = new Set<(frame: Frame) => void>();
let ready: WebSocket | null = null;

/** Returns the way to stop. */
export function onFrame(handler: (frame: Frame) => void): () => void {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

/** False while there is no connection. Send again on the next `ready` frame. */
export function sendFrame(frame: ClientFrame): boolean {
  ready?.send(JSON.stringify(frame));
  return ready !== null;
}

function announce(frame: Frame): void {
  handlers.forEach((handler) => handler(frame));
}

/** One connection. A network can die without a close, so silence after a ping also ends it. */
function connect(token: string, onEnd: (cause: string, wasReady: boolean) => void): () => void {
  const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + socketPath);
  let answered = true;
  const heartbeat = setInterval(() => {
    if (!answered || ready !== socket) return end('silent');
    answered = false;
    sendFrame({ type: 'ping' });
  }, pingMs);

  function close(): void {
    clearInterval(heartbeat);
    socket.onclose = socket.onmessage = null;
    // Browsers log a complaint about closing a socket that is still opening.
    if (socket.readyState === WebSocket.CONNECTING) socket.onopen = () => socket.close();
    else socket.close();
    if (ready !== socket) return;
    ready = null;
    announce({ type: 'closed' });
  }
  function end(cause: string): void {
    const wasReady = ready === socket;
    close();
    onEnd(cause, wasReady);
  }

  socket.onopen = () => {
    const auth: ClientFrame = { type: 'auth', token, language: usePreferences.getState().language };
    socket.send(JSON.stringify(auth));
  };
  socket.onmessage = ({ data }) => {
    const frame = JSON.parse(String(data)) as ServerFrame;
    answered = true;
    if (frame.type === 'ready') ready = socket;
    announce(frame);
  };
  socket.onclose = ({ code }) => end(String(code));
  return close;
}

/** Stays connected, with backoff, until the returned function is called or the token is refused. */
export function keepConnected(token: string, onRefused: () => void): () => void {
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let close = connect(token, onEnd);

  function onEnd(cause: string, wasReady: boolean): void {
    if (cause === String(signedOutCode)) return onRefused();
    if (wasReady) reportEvent('ws_dropped', cause);
    failures = wasReady ? 0 : failures + 1;
    const longest = Math.min(backoff.longestMs, backoff.firstMs * 2 ** failures);
    retry = setTimeout(() => (close = connect(token, onEnd)), longest * (0.5 + Math.random() / 2));
  }

  return () => {
    clearTimeout(retry);
    close();
  };
}
