/** Each method resolves to `{ status, body, headers }`, whatever the status. */
export function createApiClient(baseUrl, accessToken?) {
  async function sendRequest(method, path, body?, headers = {}) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson
        ? JSON.parse(await response.text())
        : Buffer.from(await response.arrayBuffer()),
    };
  }
  return {
    sendRequest,
    get: path => sendRequest('GET', path),
    post: (path, body?) => sendRequest('POST', path, body),
    put: (path, body?) => sendRequest('PUT', path, body),
    patch: (path, body?) => sendRequest('PATCH', path, body),
    delete: path => sendRequest('DELETE', path),
  };
}
