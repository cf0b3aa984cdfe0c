import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';
import * as z from 'zod';

/** Matches SDK error codes such as `functions/internal`, which contain no digit or space. */
const codedErrorSchema = z.object({
  code: z.string().regex(/^[a-z_/-]{1,64}$/i),
});

/** The stack parser also turns lines of a multi-line error message into frames. */
function isScriptFrame({ filename = '', lineno }: StackFrame): boolean {
  return lineno !== undefined && /\.(js|bundle|jsbundle)$/.test(filename);
}

function redactFrame(frame: StackFrame): StackFrame {
  return {
    filename: frame.filename,
    function: frame.function,
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
  };
}

function redactException(
  { type, mechanism, stacktrace }: Exception,
  errorCode: string | undefined,
): Exception {
  return {
    type,
    // Library error messages can quote user input, so the error code replaces the message.
    value: errorCode,
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.filter(isScriptFrame).map(redactFrame),
    },
  };
}

/** Copies an allowlist of fields, so that a field added by a later SDK version is not sent. */
export function redactCrashEvent(
  event: ErrorEvent,
  originalException: unknown,
): ErrorEvent {
  const errorCode = codedErrorSchema.safeParse(originalException).data?.code;
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    debug_meta: event.debug_meta,
    sdk: event.sdk,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: {
      values: event.exception?.values?.map(exception =>
        redactException(exception, errorCode),
      ),
    },
  };
}
