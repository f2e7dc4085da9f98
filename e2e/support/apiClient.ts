import type {Session} from '@/shared/api/generated/api.schemas';
import {TEST_PASSWORD} from '../../server/dev/testLogins';
import {requestJson} from './host';

/** Signs in to the real server, to set up and inspect a test's data. */
export async function createApiClient(serverUrl: string, email: string) {
  const {token, user} = await requestJson<Session>('POST', `${serverUrl}/auth/login`, {
    email,
    password: TEST_PASSWORD,
  });
  function createMethod(method: string) {
    return <Result = unknown>(path: string, body?: unknown) =>
      requestJson<Result>(method, serverUrl + path, body, token);
  }
  return {
    token,
    user,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

export type ApiClient = Awaited<ReturnType<typeof createApiClient>>;
