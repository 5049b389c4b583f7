import type { FastifyInstance, InjectOptions } from 'fastify';

export type Client = ReturnType<typeof createClient>;

/**
 * Calls the API as one person. `get`, `post`, `patch` and `delete` give the answer's body, or reject
 * with its status and the refusal's fields. `send` gives the whole answer, whatever it is.
 */
export function createClient(app: FastifyInstance, token?: string) {
  function send(method: InjectOptions['method'], path: string, options: InjectOptions = {}) {
    const headers = { ...(token && { authorization: `Bearer ${token}` }), ...options.headers };
    return app.inject({ ...options, method, url: `/api${path}`, headers });
  }

  const call =
    (method: InjectOptions['method']) =>
    async <Body>(path: string, body?: object, headers?: Record<string, string>): Promise<Body> => {
      const answer = await send(method, path, { body, headers });
      if (answer.statusCode < 300) return answer.json();
      throw Object.assign(new Error(), answer.json(), { status: answer.statusCode });
    };

  return {
    send,
    get: call('GET'),
    post: call('POST'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}
