import type {Address} from '@/shared/api/generated/api.schemas';

export const HOST_PORT = Number(process.env.E2E_PORT ?? 4100);
export const HOST_URL = `http://127.0.0.1:${HOST_PORT}`;

/** Sends a request and returns its JSON body. Throws on any status but success. */
export async function requestJson<Result>(
  method: string,
  url: string,
  body?: unknown,
  token?: string,
) {
  const response = await fetch(url, {
    method,
    headers: {'content-type': 'application/json', ...(token && {authorization: `Bearer ${token}`})},
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  }
  return (text ? JSON.parse(text) : undefined) as Result;
}

/** Resolves one of DEMO_ADDRESSES to coordinates. */
export function getDemoAddress(shortText: string) {
  return requestJson<Address>('GET', `${HOST_URL}/addresses/${encodeURIComponent(shortText)}`);
}
