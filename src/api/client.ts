import createClient, { type FetchResponse, type MaybeOptionalInit } from 'openapi-fetch';
import type { HttpMethod, PathsWithMethod, RequiredKeysOf } from 'openapi-typescript-helpers';

import { ApiError } from '@/api/ApiError';
import type { paths, Problem } from '@/api/schema';

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 120_000;
const NOT_MODIFIED_STATUS = 304;

type InitParameter<Init> = RequiredKeysOf<Init> extends never ? [init?: Init] : [init: Init];

type ResponseData<Operation, Init> = NonNullable<
  FetchResponse<Operation & Record<string, unknown>, Init, `${string}/${string}`>['data']
>;

/**
 * Sends a request that is typed by the OpenAPI file and returns its data, or throws an ApiError.
 * A 204 or 304 response has no data.
 */
export type ApiRequest = <
  Method extends HttpMethod,
  Path extends PathsWithMethod<paths, Method>,
  Init extends MaybeOptionalInit<paths[Path], Method>,
>(
  method: Method,
  path: Path,
  ...init: InitParameter<Init>
) => Promise<ResponseData<paths[Path][Method], Init>>;

interface ApiClientOptions {
  apiUrl: string;
  fetch(request: Request): Promise<Response>;
  getToken(): string | null;
  onUnauthenticated(): void;
  onReachabilityChange(isReachable: boolean): void;
}

function isProblem(body: unknown): body is Problem {
  return typeof body === 'object' && body !== null && 'code' in body && 'status' in body;
}

export function createApiClient(options: ApiClientOptions): ApiRequest {
  const client = createClient<Record<string, Record<HttpMethod, object>>>({
    baseUrl: options.apiUrl,
    fetch: options.fetch,
  });
  client.use({
    onRequest({ request }) {
      const token = options.getToken();
      if (token) request.headers.set('Authorization', `Bearer ${token}`);
    },
  });

  async function sendRequest(method: HttpMethod, path: string, init: object) {
    const controller = new AbortController();
    const timeoutMs = 'bodySerializer' in init ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const result = await client.request(method, path, { ...init, signal: controller.signal });
      // On Android, Expo's fetch resolves an aborted body with the part that had arrived.
      if (controller.signal.aborted) throw new ApiError('timeout');
      return result;
    } catch {
      options.onReachabilityChange(false);
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      clearTimeout(timer);
    }
  }

  async function requestData(method: HttpMethod, path: string, init: object = {}) {
    const token = options.getToken();
    const { data, error, response } = await sendRequest(method, path, init);
    const isSuccess = response.ok || response.status === NOT_MODIFIED_STATUS;
    const problem: unknown = error;
    // Any other answer comes from a proxy or a captive portal, not from the API.
    options.onReachabilityChange(isSuccess || isProblem(problem));
    if (isSuccess) return data;
    if (!isProblem(problem)) throw new ApiError('unreachable');
    // A late answer to an earlier session must not end the current one.
    if (problem.code === 'unauthenticated' && token && token === options.getToken()) {
      options.onUnauthenticated();
    }
    throw new ApiError(problem.code, problem);
  }

  // The implementation is the same for every path; only the signature depends on it.
  return requestData as ApiRequest;
}
