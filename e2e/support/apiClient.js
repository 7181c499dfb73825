/** Calls the API, as the holder of `token` if given. Each method returns the body and throws unless the status is 2xx. */
export function createApiClient({ url, token }) {
  async function sendRequest(method, path, body) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} failed with status=${response.status} body=${text}`);
    }
    return text && response.headers.get('Content-Type').includes('json') ? JSON.parse(text) : text;
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}
