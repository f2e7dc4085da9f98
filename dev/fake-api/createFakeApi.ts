import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {Problem} from '@/shared/api/generated/api.schemas';

/** A method and path, such as `GET /bookings`. A `*` stands for one path segment. */
export type Endpoint = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export type CannedResponses = Partial<Record<Endpoint, unknown>>;

export interface FakeRequest {
  endpoint: string;
  query: Record<string, unknown>;
  body: unknown;
}

type Responder = (request: FakeRequest) => Promise<{status: number; data: unknown}>;

export interface FakeApi {
  adapter: AxiosAdapter;
  /** Sets the response body, or a function that returns it. The latest match wins. */
  setResponse<Body>(
    endpoint: Endpoint,
    body: Body | ((request: FakeRequest) => Body | Promise<Body>),
  ): void;
  setProblem(
    endpoint: Endpoint,
    problem: Pick<Problem, 'status' | 'code'> & Record<string, unknown>,
  ): void;
  setReachable(isReachable: boolean): void;
  getRequests(endpoint: Endpoint): FakeRequest[];
}

function matchesEndpoint(pattern: string, request: FakeRequest): boolean {
  return new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`).test(request.endpoint);
}

function toFakeRequest({
  method,
  url,
  params,
  data,
}: InternalAxiosRequestConfig<unknown>): FakeRequest {
  return {
    endpoint: `${method?.toUpperCase()} ${url}`,
    query: (params ?? {}) as Record<string, unknown>,
    body: typeof data === 'string' ? JSON.parse(data) : data,
  };
}

/** An axios adapter that serves canned responses. It repeats no business rule. */
export function createFakeApi(cannedResponses: CannedResponses): FakeApi {
  const responders: {pattern: string; respond: Responder}[] = [];
  const requests: FakeRequest[] = [];
  let isServerReachable = true;

  function setResponse(pattern: string, body: unknown): void {
    const getBody =
      typeof body === 'function'
        ? (body as (request: FakeRequest) => unknown)
        : (): unknown => body;
    responders.unshift({
      pattern,
      respond: async request => ({status: 200, data: await getBody(request)}),
    });
  }

  async function sendResponse(config: InternalAxiosRequestConfig<unknown>): Promise<AxiosResponse> {
    if (!isServerReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const request = toFakeRequest(config);
    requests.push(request);
    const responder = responders.find(({pattern}) => matchesEndpoint(pattern, request));
    if (!responder) {
      throw new Error(`The fake API has no response for ${request.endpoint}`);
    }
    const {status, data} = await responder.respond(request);
    const response = {status, data, config, statusText: '', headers: {}};
    if (status >= 400) {
      const headers = {'content-type': 'application/problem+json'};
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, {
        ...response,
        headers,
      });
    }
    return response;
  }

  Object.entries(cannedResponses).forEach(([endpoint, body]) => setResponse(endpoint, body));

  return {
    adapter: sendResponse,
    setResponse,
    setProblem(pattern, problem) {
      responders.unshift({
        pattern,
        respond: () => Promise.resolve({status: problem.status, data: {errors: [], ...problem}}),
      });
    },
    setReachable(isReachable) {
      isServerReachable = isReachable;
    },
    getRequests: endpoint => requests.filter(request => matchesEndpoint(endpoint, request)),
  };
}
