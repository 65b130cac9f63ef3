/** A client for Palier's API that returns the response body and throws on a problem response. */
export function createApiClient({ baseUrl, token }) {
  async function sendRequest(method, path, body) {
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      body: body instanceof FormData ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
    upload(path, { name, content }) {
      const form = new FormData();
      form.append('file', new Blob([content]), name);
      return sendRequest('POST', path, form);
    },
  };
}
