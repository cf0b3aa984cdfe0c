import uuid from 'react-native-uuid';
import type { PushMessage } from '../../domain/notifications/notification';
import type { KeyValueStorage } from '../../src/platform/device';
import type { PushService } from '../../src/platform/notifications';
import { listPushOutboxEntries } from '../emulators/pushOutbox';
import { createEmitter } from './createEmitter';

const TOKEN_STORAGE_KEY = 'dev/pushToken';
const POLL_INTERVAL_MS = 750;

export interface FakePushService extends PushService {
  /** Stops polling until the next `register`. */
  stop(): void;
}

interface FakePushServiceOptions {
  storage: KeyValueStorage;
  isOnline(): boolean;
}

/** Delivers the messages that the dev functions add to `devPushOutbox` for this device's token. */
export function createFakePushService({
  storage,
  isOnline,
}: FakePushServiceOptions): FakePushService {
  const tokens = createEmitter<string>();
  const messages = createEmitter<PushMessage>();
  const deliveredIds = new Set<string>();
  let tokenPromise: Promise<string> | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;

  async function loadToken(): Promise<string> {
    const storedToken = await storage.getItem(TOKEN_STORAGE_KEY);
    if (storedToken) {
      // Entries from before this process started are not delivered again.
      const entries = await listPushOutboxEntries(storedToken);
      entries.forEach(entry => deliveredIds.add(entry.id));
      return storedToken;
    }
    const token = `fake-push-token-${uuid.v4()}`;
    await storage.setItem(TOKEN_STORAGE_KEY, token);
    return token;
  }

  function getToken(): Promise<string> {
    tokenPromise ??= loadToken();
    return tokenPromise;
  }

  async function deliverNewMessages(): Promise<void> {
    // The next poll retries a failed request.
    const entries = await getToken()
      .then(listPushOutboxEntries)
      .catch(() => []);
    for (const { id, message } of entries) {
      if (timer && isOnline() && !deliveredIds.has(id)) {
        deliveredIds.add(id);
        messages.emit(message);
      }
    }
  }

  return {
    onToken: tokens.subscribe,
    onMessage: messages.subscribe,
    async register() {
      timer ??= setInterval(deliverNewMessages, POLL_INTERVAL_MS);
      tokens.emit(await getToken());
    },
    stop() {
      clearInterval(timer);
      timer = undefined;
    },
  };
}
