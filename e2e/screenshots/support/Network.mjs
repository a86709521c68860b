/** Observes and replaces a page's API responses. A `route` is a method and a path: `GET /stats`. */
export class Network {
  #page;
  #t;
  #activeRequests = new Set();

  /** Whether `holdRequests` keeps part of the app loading. */
  isHoldingRequests = false;

  constructor(page, t) {
    this.#page = page;
    this.#t = t;
    page.on('request', (request) => {
      if (request.resourceType() === 'xhr') this.#activeRequests.add(request);
    });
    page.on('requestfinished', (request) => this.#activeRequests.delete(request));
    page.on('requestfailed', (request) => this.#activeRequests.delete(request));
  }

  /** The number of requests that await a response, without the held ones. */
  get activeRequestCount() {
    return this.#activeRequests.size;
  }

  /** Leaves the requests to each of `routes` without a response. */
  async holdRequests(...routes) {
    this.isHoldingRequests = true;
    for (const route of routes) {
      await this.#interceptRequests(route, (match) => this.#activeRequests.delete(match.request()));
    }
  }

  /** Answers each of `routes` with the API's internal error. */
  async failRequests(...routes) {
    const body = { code: 'internal_error', message: this.#t('server:errors.internal_error') };
    for (const route of routes) await this.stubResponse(route, body, 500);
  }

  /** Answers `route` with `json`, without reaching the API. */
  stubResponse(route, json, status = 200) {
    return this.#interceptRequests(route, (match) => match.fulfill({ json, status }));
  }

  /** Replaces `fields` of the user in the API's response. */
  overrideUser(fields) {
    return this.#interceptRequests('GET /account', async (match) => {
      const { user } = await (await match.fetch()).json();
      await match.fulfill({ json: { user: { ...user, ...fields } } });
    });
  }

  /** Disconnects the page from the network. */
  goOffline() {
    return this.#page.context().setOffline(true);
  }

  #interceptRequests(route, handleMatch) {
    const [method, path] = route.split(' ');
    return this.#page.route(
      (url) => url.pathname === path,
      (match) => (match.request().method() === method ? handleMatch(match) : match.fallback()),
    );
  }
}
