import type {
  HttpMethod,
  OperationRequestBodyContent,
  PathsWithMethod,
  ResponseObjectMap,
  SuccessResponse,
} from 'openapi-typescript-helpers';

import type { paths, Problem } from '@/api/schema';

export interface FakeRequest<Body = unknown> {
  method: string;
  /** The OpenAPI path, such as /orders/{orderId}. */
  path: string;
  params: Record<string, string>;
  query: URLSearchParams;
  headers: Headers;
  body: Body;
}

type ResponseBody<Operation> = SuccessResponse<
  ResponseObjectMap<Operation> & Record<string | number, unknown>,
  'application/json'
>;

type Result<Operation> =
  ([ResponseBody<Operation>] extends [never] ? void : ResponseBody<Operation>) | Response;

type Handler<Operation> = (
  request: FakeRequest<OperationRequestBodyContent<Operation>>,
) => Result<Operation> | Promise<Result<Operation>>;

interface Route {
  method: string;
  path: string;
  pattern: RegExp;
  handler: (request: FakeRequest<never>) => unknown;
}

export function createProblemResponse(
  status: number,
  code: Problem['code'],
  extensions: Partial<Problem> = {},
): Response {
  const problem: Problem = {
    title: code,
    status,
    code,
    detail: code,
    retryAt: null,
    amountPaise: null,
    minAge: null,
    remainingAttempts: null,
    reason: null,
    fieldErrors: null,
    changedLines: null,
    ...extensions,
  };
  return Response.json(problem, { status });
}

/** An in-memory API, typed by the OpenAPI file. It holds canned state, not business rules. */
export class FakeServer {
  readonly requests: FakeRequest[] = [];
  private readonly routes: Route[] = [];

  /** A later handler replaces an earlier one, which is how a test sets up its case. */
  handle<Method extends HttpMethod, Path extends PathsWithMethod<paths, Method>>(
    method: Method,
    path: Path,
    handler: Handler<paths[Path][Method]>,
  ): void {
    const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, path, pattern, handler });
  }

  refuse<Method extends HttpMethod>(
    method: Method,
    path: PathsWithMethod<paths, Method>,
    ...problem: Parameters<typeof createProblemResponse>
  ): void {
    this.handle(method, path, () => createProblemResponse(...problem));
  }

  getRequests(method: HttpMethod, path: keyof paths): FakeRequest[] {
    return this.requests.filter((request) => request.method === method && request.path === path);
  }

  async fetch(request: Request): Promise<Response> {
    const { pathname, searchParams } = new URL(request.url);
    const method = request.method.toLowerCase();
    const routes = this.routes.filter((route) => route.method === method);
    const route =
      routes.find(({ path }) => path === pathname) ??
      routes.find(({ pattern }) => pattern.test(pathname));
    if (!route) return createProblemResponse(404, 'not_found');

    const contentType = request.headers.get('Content-Type') ?? '';
    const readBody = contentType.startsWith('multipart/') ? request.formData : request.json;
    const fakeRequest = {
      method,
      path: route.path,
      params: { ...route.pattern.exec(pathname)?.groups },
      query: searchParams,
      headers: request.headers,
      // `handle` has checked the handler against the body type of its route.
      body: (request.body ? await readBody.call(request) : undefined) as never,
    };
    this.requests.push(fakeRequest);
    const result = await route.handler(fakeRequest);
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  }
}
