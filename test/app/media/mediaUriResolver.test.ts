import { createMediaUriResolver } from '../../../src/services/media/mediaUriResolver';

function createResolver() {
  const resolveUrls = jest.fn(async urls =>
    Object.fromEntries(urls.map(url => [url, `signed:${url}`])),
  );
  return { resolveUrls, ...createMediaUriResolver({ resolveUrls }) };
}

test('resolves the URLs of one render in one call', async () => {
  const { resolveUri, resolveUrls } = createResolver();

  await Promise.all(['first', 'second', 'first'].map(resolveUri));

  expect(resolveUrls.mock.calls).toEqual([[['first', 'second']]]);
});

test('requests a URL again after a failure', async () => {
  const { resolveUri, resolveUrls } = createResolver();
  resolveUrls.mockRejectedValueOnce(new Error('connection reset'));
  await Promise.allSettled([resolveUri('photo')]);

  expect(await resolveUri('photo')).toBe('signed:photo');
});

test('signs a new URL for each later request', async () => {
  const { resolveUri, resolveUrls } = createResolver();
  await resolveUri('video');

  await resolveUri('video');

  expect(resolveUrls).toHaveBeenCalledTimes(2);
});

test('refuses a URL that the server omits', async () => {
  const { resolveUri, resolveUrls } = createResolver();
  resolveUrls.mockResolvedValueOnce({});

  await expect(resolveUri('private')).rejects.toMatchObject({
    details: { reason: 'not-found' },
  });
});
