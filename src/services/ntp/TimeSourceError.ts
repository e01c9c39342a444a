export type TimeSourceErrorCode = 'timeout' | 'noNetwork' | 'badReply';

/** Users see `message`, which names the cause, and `advice`, which says what to do next. */
export class TimeSourceError extends Error {
  readonly code: TimeSourceErrorCode;
  readonly advice: string;

  constructor(code: TimeSourceErrorCode, message: string, advice: string) {
    super(message);
    this.name = 'TimeSourceError';
    this.code = code;
    this.advice = advice;
  }
}
