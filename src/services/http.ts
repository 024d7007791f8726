import type { SendRequest } from './transport';

export type Http = ReturnType<typeof createHttp>;

export function createHttp(send: SendRequest) {
  function createWriteMethod(method: string) {
    return <Body = null>(url: string, data?: object) =>
      send<Body>({ method, url, data });
  }
  return {
    get: <Body>(url: string, params?: object) => send<Body>({ url, params }),
    post: createWriteMethod('POST'),
    put: createWriteMethod('PUT'),
    patch: createWriteMethod('PATCH'),
    delete: createWriteMethod('DELETE'),
  };
}
