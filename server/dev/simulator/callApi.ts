interface ApiRequest {
  method: 'GET' | 'POST';
  path: string;
  token?: string;
  body?: object;
}

export class RevokedTokenError extends Error {}

/** Sends a request to the public API and returns its JSON body. Throws on any status but success. */
export async function callApi<Result>(
  serverUrl: string,
  {method, path, token, body}: ApiRequest,
): Promise<Result> {
  const response = await fetch(serverUrl + path, {
    method,
    headers: {'content-type': 'application/json', ...(token && {authorization: `Bearer ${token}`})},
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (response.status === 401) {
    throw new RevokedTokenError(`${method} ${path} returned 401`);
  }
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return (text ? JSON.parse(text) : undefined) as Result;
}
