import assert from "node:assert/strict";

/** Calls the app as one user. `get`, `post` and the like give the body, and fail on anything but success. */
export function createCaller(appOf, token) {
  const authorization = token ? { authorization: `Bearer ${token}` } : {};

  /** The raw response, whatever its status. */
  const send = (method, url, payload, headers) =>
    appOf().inject({ method, url, payload, headers: { ...authorization, ...headers } });

  const succeeding = (method) => async (url, payload) => {
    const response = await send(method, url, payload);
    assert.equal(response.statusCode, 200, `${method} ${url}: ${response.body}`);
    return response.json();
  };

  return {
    send,
    get: succeeding("GET"),
    post: succeeding("POST"),
    put: succeeding("PUT"),
    patch: succeeding("PATCH"),
    delete: succeeding("DELETE"),

    upload(bytes) {
      const form = new FormData();
      form.append("file", new Blob([bytes]), "photo");
      return succeeding("POST")("/uploads", form);
    },

    /** Asserts a refusal's code, and gives `{ status, ...error }`. */
    async refused(code, method, url, payload) {
      const response = await send(method, url, payload);
      const { error } = response.json();
      assert.equal(error?.code, code, `${method} ${url}: ${response.body}`);
      return { status: response.statusCode, ...error };
    },

    notificationTypes: async () => (await succeeding("GET")("/notifications")).items.map(({ type }) => type)
  };
}
