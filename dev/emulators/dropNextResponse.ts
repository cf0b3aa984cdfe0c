/**
 * Lets the next request to a matching URL reach the server, and then fails it in the app
 * as a lost connection does. Resolves when the response has been dropped.
 */
export function dropNextResponse(
  isMatchingUrl: (url: string) => boolean,
): Promise<void> {
  const sendRequest = globalThis.fetch;
  return new Promise(resolve => {
    globalThis.fetch = async (url, options) => {
      if (!isMatchingUrl(String(url))) {
        return sendRequest(url, options);
      }
      globalThis.fetch = sendRequest;
      try {
        await (await sendRequest(url, options)).text();
      } finally {
        resolve();
      }
      throw new TypeError(`dropped the response of url=${url}`);
    };
  });
}
