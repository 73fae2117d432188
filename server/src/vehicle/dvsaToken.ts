import {number, object, string} from 'yup';
import type {Config} from '../config';
import {MINUTE_MS, SECOND_MS} from '../duration';
import {parseProviderResponse, sendProviderRequest} from './providerResponse';

const TOKEN_SCOPE = 'https://tapi.dvsa.gov.uk/.default';
const EXPIRY_MARGIN_MS = MINUTE_MS;

const tokenSchema = object({
  access_token: string().required(),
  expires_in: number().required(),
});

export interface DvsaTokenCache {
  getToken(signal: AbortSignal): Promise<string>;
  /** Discards `rejectedToken`, unless a concurrent request has already replaced it. */
  invalidateToken(rejectedToken: string): void;
}

/** Caches the OAuth client-credentials token. Concurrent callers share one token request. */
export function createDvsaTokenCache(config: Config): DvsaTokenCache {
  let cached: {token: string; expiresAt: number} | null = null;
  let pendingRequest: Promise<string> | null = null;

  async function requestToken(signal: AbortSignal): Promise<string> {
    const response = await sendProviderRequest(new URL(config.DVSA_TOKEN_URL), {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'client_credentials',
        client_id: config.DVSA_CLIENT_ID,
        client_secret: config.DVSA_CLIENT_SECRET,
        scope: TOKEN_SCOPE,
      }),
      signal,
    });
    const body = parseProviderResponse(response, tokenSchema, 'Token request');
    cached = {
      token: body.access_token,
      expiresAt: Date.now() + body.expires_in * SECOND_MS - EXPIRY_MARGIN_MS,
    };
    return cached.token;
  }

  return {
    async getToken(signal) {
      if (cached && Date.now() < cached.expiresAt) {
        return cached.token;
      }
      pendingRequest ??= requestToken(signal).finally(() => {
        pendingRequest = null;
      });
      return pendingRequest;
    },
    invalidateToken(rejectedToken) {
      if (cached?.token === rejectedToken) {
        cached = null;
      }
    },
  };
}
