import { http, HttpResponse } from 'msw';

import { failAtTestEnd, mockServer } from '../setup/mockServer';

export const API_URL = 'https://api.leadlight.test';

export function createErrorResponse(status, code, fields) {
  return HttpResponse.json({ error: { code, message: code, fields } }, { status });
}

export const createNetworkError = () => HttpResponse.error();

export const createPendingResponse = () => new Promise(() => {});

async function readRequest({ request, params }) {
  const isJson = request.headers.get('Content-Type')?.includes('json');
  return {
    params,
    query: Object.fromEntries(new URL(request.url).searchParams),
    body: isJson ? await request.json() : undefined,
    headers: Object.fromEntries(request.headers),
  };
}

/**
 * Answers a route such as `'PATCH /leads/:id'`; the latest call for a route
 * wins. `response` is a JSON body, a Response, or a function from the request
 * to either. Returns the requests, each `{params, query, body, headers}`.
 */
export function mockRoute(route, response) {
  const [method, path] = route.split(' ');
  const requests = [];
  mockServer.use(
    http[method.toLowerCase()](`${API_URL}${path}`, async (info) => {
      const request = await readRequest(info);
      requests.push(request);
      if (response instanceof Response) {
        return response.clone();
      }
      const result = await failAtTestEnd(
        typeof response === 'function' ? response(request) : response,
      );
      return result instanceof Response ? result : HttpResponse.json(result ?? null);
    }),
  );
  return requests;
}

/** Returns `{promise, resolve}`, to hold a response until the test releases it. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}
