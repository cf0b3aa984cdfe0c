import * as functionsLogger from 'firebase-functions/logger';

/** Structured fields of a log entry. They never hold a phone number, a code or a user's text. */
export type LogFields = Record<string, string | number>;

export interface Logger {
  logInfo(message: string, fields?: LogFields): void;
  logError(error: unknown, fields?: LogFields): void;
}

export const cloudLogger: Logger = {
  logInfo: (message, fields = {}) => functionsLogger.info(message, fields),
  logError: (error, fields = {}) => functionsLogger.error(error, fields),
};

export function addLogFields(logger: Logger, commonFields: LogFields): Logger {
  return {
    logInfo: (message, fields) =>
      logger.logInfo(message, { ...commonFields, ...fields }),
    logError: (error, fields) =>
      logger.logError(error, { ...commonFields, ...fields }),
  };
}
