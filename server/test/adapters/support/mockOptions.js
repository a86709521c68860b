/** Returns a `fetch` that ends at `baseUrl`. Google's service account client has a fixed token URL. */
export function createMockFetch(baseUrl) {
  return (url, options) => {
    const { pathname, search } = new URL(url);
    return fetch(`${baseUrl}${pathname}${search}`, options);
  };
}

/** Returns the options of `createIntegrations` that put every outside service on mock servers. */
export function buildMockOptions(baseUrl, apnsBaseUrl = baseUrl) {
  return {
    fetchImplementation: createMockFetch(baseUrl),
    endpoints: {
      apns: { production: apnsBaseUrl },
      fcm: baseUrl,
      googleAuthorization: baseUrl,
      googleOAuth: baseUrl,
      googleCalendar: baseUrl,
      appStore: { production: baseUrl, sandbox: baseUrl },
      googlePlay: baseUrl,
    },
  };
}
