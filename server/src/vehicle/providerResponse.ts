import {type Schema, string, ValidationError} from 'yup';
import {LoggableError} from '../errors';

export interface ProviderResponse {
  status: number;
  body: string;
}

const optionalStringSchema = string()
  .trim()
  .transform(value => value || null)
  .nullable()
  .default(null);

/** The providers differ in letter case, so descriptions are normalised to upper case. */
export const descriptionSchema = optionalStringSchema.uppercase();
export const dateSchema = optionalStringSchema.matches(/^\d{4}-\d{2}-\d{2}$/);

/** Refuses redirects, which would carry the API key to another host. */
export async function sendProviderRequest(
  url: URL,
  init: RequestInit,
): Promise<ProviderResponse> {
  try {
    const response = await fetch(url, {...init, redirect: 'manual'});
    return {status: response.status, body: await response.text()};
  } catch {
    throw new LoggableError(
      `Request to ${url.host} ${init.signal?.aborted ? 'timed out' : 'failed'}`,
    );
  }
}

/** Throws unless the status is 200 and the body is JSON that matches `schema`. */
export function parseProviderResponse<Body>(
  {status, body}: ProviderResponse,
  schema: Schema<Body>,
  requestName: string,
): Body {
  if (status !== 200) {
    throw new LoggableError(`${requestName} returned status ${status}`);
  }
  try {
    return schema.validateSync(JSON.parse(body), {stripUnknown: true});
  } catch (error) {
    const fieldPath = error instanceof ValidationError && error.path;
    throw new LoggableError(
      `${requestName} returned an invalid ${fieldPath || 'body'}`,
    );
  }
}
