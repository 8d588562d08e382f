import { SOCKET_CLOSE, SOCKET_PATH, type ClientFrame, type ServerFrame } from '@creative-network/contract';
import { AppState } from 'react-native';
import { serverUrl } from '../device/serverUrl';
import { checkConnection, isOnline, onOnlineChange } from './online';
import { dropSession, sessionToken } from './sessionState';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;
const PING_EVERY_MS = 25_000;
/** A connection can die without a word, as when a phone changes network. */
const SILENCE_MS = 8_000;

const listeners = new Set<(frame: ServerFrame) => void>();
let transmit: ((frame: ClientFrame) => void) | null = null;

/** `ready` comes after every reconnect: the moment to fetch what was missed. */
export function onFrame(listener: (frame: ServerFrame) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Does nothing while the socket is down. Send again on `ready`. */
export function sendFrame(frame: ClientFrame): void {
  transmit?.(frame);
}

/** Opens one connection. Returns the function that drops it without calling `onLost`. */
function connect(token: string, onReady: () => void, onLost: () => void): () => void {
  const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH);
  let silence: ReturnType<typeof setTimeout> | undefined = setTimeout(lose, 2 * SILENCE_MS);
  const pinger = setInterval(() => sendFrame({ type: 'ping' }), PING_EVERY_MS);

  function drop(): void {
    clearTimeout(silence);
    clearInterval(pinger);
    transmit = null;
    socket.onmessage = socket.onclose = null;
    // Browsers log an error when a socket is closed before it has opened.
    if (socket.readyState === WebSocket.CONNECTING) socket.onopen = () => socket.close();
    else socket.close();
  }

  function lose(): void {
    drop();
    onLost();
  }

  function sendExpectingAnswer(frame: ClientFrame): void {
    silence ??= setTimeout(lose, SILENCE_MS);
    socket.send(JSON.stringify(frame));
  }

  socket.onopen = () => sendExpectingAnswer({ type: 'auth', token });
  // A close always follows, and is handled there.
  socket.onerror = () => undefined;
  socket.onclose = ({ code }) => {
    if (code !== SOCKET_CLOSE.unauthorized) return lose();
    drop();
    if (sessionToken() === token) dropSession();
  };
  socket.onmessage = ({ data }) => {
    clearTimeout(silence);
    silence = undefined;
    const frame = JSON.parse(String(data)) as ServerFrame;
    if (frame.type === 'ready') {
      transmit = sendExpectingAnswer;
      onReady();
    }
    for (const listener of listeners) listener(frame);
  };
  return drop;
}

/** Keeps the session's socket open, reconnecting with backoff. Returns the function that closes it. */
export function keepSocketOpen(): () => void {
  let drop: (() => void) | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function close(): void {
    clearTimeout(retry);
    drop?.();
    drop = undefined;
  }

  function retryLater(): void {
    drop = undefined;
    checkConnection();
    // The random part keeps a restarted server from getting every client back at once.
    const wait = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);
    failures += 1;
    retry = setTimeout(open, wait);
  }

  function open(): void {
    const token = sessionToken();
    clearTimeout(retry);
    if (drop) sendFrame({ type: 'ping' });
    else if (token && isOnline()) drop = connect(token, () => (failures = 0), retryLater);
  }

  const stopFollowingNetwork = onOnlineChange((online) => (online ? open() : close()));
  const appState = AppState.addEventListener('change', (state) => state === 'active' && open());
  open();
  return () => {
    stopFollowingNetwork();
    appState.remove();
    close();
  };
}
