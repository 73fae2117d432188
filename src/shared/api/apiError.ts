import {UserFacingError} from '@/shared/lib/errors';

const MESSAGE_BY_KIND = {
  offline: 'There is no signal. Try again when you are back online.',
  timeout: 'That took too long. Check your signal and try again.',
  notFound: 'Nothing was found.',
  rateLimited: 'The service is busy. Try again in a few minutes.',
  unavailable: 'The service is not available right now. Try again shortly.',
  notConfigured: 'This service has not been set up yet.',
};

export type ApiErrorKind = keyof typeof MESSAGE_BY_KIND;

/** A failed call to the server. A screen can show `message`, or its own text for `kind`. */
export class ApiError extends UserFacingError {
  readonly kind: ApiErrorKind;

  constructor(kind: ApiErrorKind) {
    super(MESSAGE_BY_KIND[kind]);
    this.kind = kind;
  }
}
