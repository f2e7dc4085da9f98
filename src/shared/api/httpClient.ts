import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';
import {readBlob} from '../lib/readBlob';
import {expireSession, getSession} from '../session/sessionStore';
import {ApiError} from './ApiError';
import {useConnectionStore} from './connectionStore';
import type {Problem} from './generated/api.schemas';

const REQUEST_TIMEOUT_MS = 20_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: {indexes: null},
});

/** Returns null unless the server itself answered. A proxy's error page means that it is unreachable. */
async function readProblem(response: AxiosResponse<unknown> | undefined): Promise<Problem | null> {
  if (!response || !String(response.headers['content-type']).includes('application/problem+json')) {
    return null;
  }
  if (response.data instanceof Blob) {
    return JSON.parse(await readBlob(response.data, 'readAsText')) as Problem;
  }
  return response.data as Problem;
}

/** On Android a downloaded Blob has no type, so it is taken from the Content-Type header. */
function getResponseBody<Body>({data, headers}: AxiosResponse<Body>): Body {
  return data instanceof Blob && !data.type
    ? (data.slice(0, data.size, String(headers['content-type'])) as Body)
    : data;
}

/** Sends the request of a generated function with the session's token. Throws ApiError on failure. */
export async function sendRequest<Result>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Result> {
  const token = getSession()?.token;
  const headers = {
    ...config.headers,
    ...options?.headers,
    Authorization: token && `Bearer ${token}`,
  };
  try {
    const response = await httpClient.request<Result>({...config, ...options, headers});
    useConnectionStore.setState({isServerReachable: true});
    return getResponseBody(response);
  } catch (error) {
    if (!axios.isAxiosError(error) || error.code === axios.AxiosError.ERR_CANCELED) {
      throw error;
    }
    const problem = await readProblem(error.response);
    useConnectionStore.setState({isServerReachable: problem !== null});
    if (token && problem?.code === 'unauthenticated') {
      expireSession(token);
    }
    throw new ApiError(problem);
  }
}
