import type { CallableCall } from '../functions/runCallable';

export interface CallMessage extends CallableCall {
  callId: number;
  /** Replaces the server's clock for this call. It arrives as ISO 8601 text. */
  now?: Date | string;
}

export interface ResponseMessage {
  callId: number;
  result?: unknown;
  error?: { message: string; details: unknown };
}
