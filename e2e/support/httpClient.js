/**
 * A JSON client over Playwright's request context. Each method resolves to the response body and
 * rejects on an error status; `fetch` resolves to the response, whatever its status.
 */
export function createHttpClient(request, baseUrl, token) {
  const authorization = token ? { Authorization: `Bearer ${token}` } : {};

  function fetch(path, options = {}) {
    const headers = { ...authorization, ...options.headers };
    return request.fetch(`${baseUrl}${path}`, { ...options, headers });
  }

  async function fetchJson(method, path, options) {
    const response = await fetch(path, { ...options, method });
    const body = await response.text();
    if (!response.ok()) {
      throw new Error(`${method} ${path} returned ${response.status()}: ${body}`);
    }
    return body ? JSON.parse(body) : null;
  }

  return {
    fetch,
    get: (path, params) => fetchJson('GET', path, { params }),
    post: (path, data, headers) => fetchJson('POST', path, { data, headers }),
    put: (path, data) => fetchJson('PUT', path, { data }),
    patch: (path, data) => fetchJson('PATCH', path, { data }),
    delete: (path, params) => fetchJson('DELETE', path, { params }),
  };
}
