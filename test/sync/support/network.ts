import axios, { AxiosError } from 'axios';

const handlersByUrl = new Map();
let connectionCount = 0;

// Replaces only the socket: axios still serialises requests and parses responses.
axios.defaults.adapter = async config => {
  const handleRequest = handlersByUrl.get(config.baseURL) ?? dropRequest;
  const { status, headers, body } = await handleRequest({
    method: config.method.toUpperCase(),
    path: config.url,
    url: axios.getUri({ ...config, baseURL: '' }),
    headers: config.headers.toJSON(),
    body: config.data,
  });
  const response = { status, headers, data: body, config };
  if (!config.validateStatus(status)) {
    const message = `Request failed with status ${status}`;
    throw new AxiosError(message, undefined, config, null, response);
  }
  return response;
};

/** Returns an `apiUrl` whose requests go to `handleRequest` until `close`. */
export function openConnection(handleRequest) {
  connectionCount += 1;
  const apiUrl = `memory://connection-${connectionCount}`;
  handlersByUrl.set(apiUrl, handleRequest);
  return { apiUrl, close: () => handlersByUrl.delete(apiUrl) };
}

export async function sendToServer(server, { url, method, headers, body }) {
  const response = await server.app.request(url, { method, headers, body });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: await response.text(),
  };
}

export function dropRequest() {
  return Promise.reject(
    new AxiosError('Network Error', AxiosError.ERR_NETWORK),
  );
}

export function timeOutRequest() {
  return Promise.reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT));
}

/** Resolves once the app has done everything that needs no response or timer. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

export function createErrorResponse(status, code) {
  const error = { code, message: `Injected error ${code}` };
  return { status, headers: {}, body: JSON.stringify({ error }) };
}

/** Applies `intercept` to the next request for `path` only. */
export function interceptOnce(phone, path, intercept) {
  phone.intercept = (request, forward) => {
    if (request.path !== path) {
      return forward();
    }
    phone.intercept = null;
    return intercept(request, forward);
  };
}

export function dropNextResponse(phone, path) {
  interceptOnce(phone, path, (_request, forward) =>
    forward().then(timeOutRequest),
  );
}

/** Resolves, once the server has answered, to a function that delivers the answer. */
export function holdNextResponse(phone, path) {
  return new Promise(resolve =>
    interceptOnce(phone, path, async (_request, forward) => {
      const response = await forward();
      return new Promise(respond => resolve(() => respond(response)));
    }),
  );
}

export function countRequests(phone, path) {
  return phone.requests.filter(request => request.path === path).length;
}
