export type HttpClient = ReturnType<typeof httpClient>;

/** Sends JSON unless it is given text or a form, and never throws for a status. */
export function httpClient(url: string, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const isJson = typeof body === 'object' && !(body instanceof FormData || body instanceof Blob);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as RequestInit['body']),
    });
    const text = await response.text();
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? JSON.parse(text) : text,
    };
  }

  return {
    send,
    get: (path: string, headers = {}) => send('GET', path, undefined, headers),
    getUnlessUnchanged: (path: string, etag: string | null) =>
      send('GET', path, undefined, { 'if-none-match': etag }),
    post: (path: string, body?: unknown, headers = {}) => send('POST', path, body, headers),
    patch: (path: string, body: unknown) => send('PATCH', path, body),
    delete: (path: string) => send('DELETE', path),
  };
}

/** The body of a reply that a test's set-up depends on. */
export async function bodyOf(request: ReturnType<HttpClient['send']>) {
  const { status, body } = await request;
  if (status >= 400) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
