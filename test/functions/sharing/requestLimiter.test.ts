import { MINUTE_MS, SECOND_MS } from '../../../domain/dateTime';
import { createRequestLimiter } from '../../../functions/src/rateLimits/createRequestLimiter';

let countRequest;

beforeEach(async () => {
  jest.useFakeTimers();
  countRequest = createRequestLimiter(2);
  await countRequest('first');
});

afterEach(() => jest.useRealTimers());

test('allows the last request within the limit', async () => {
  expect(await countRequest('first')).toBeNull();
});

describe('at the limit', () => {
  beforeEach(() => countRequest('first'));

  test('returns the seconds until the window ends', async () => {
    jest.advanceTimersByTime(20 * SECOND_MS);

    expect(await countRequest('first')).toBe(40);
  });

  test('allows another key', async () => {
    expect(await countRequest('second')).toBeNull();
  });

  test('allows the key after a minute', async () => {
    jest.advanceTimersByTime(MINUTE_MS);

    expect(await countRequest('first')).toBeNull();
  });
});
