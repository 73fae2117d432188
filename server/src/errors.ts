/** An error whose message holds no request data. No other error's message is logged. */
export class LoggableError extends Error {}

/** Thrown by a route to respond with `statusCode` and the body `{code, message}`. */
export class HttpError extends LoggableError {
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}
