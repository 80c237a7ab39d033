import { getRetryDelay } from './retryDelay';

test('doubles from one second', () => {
  expect([1, 2, 3].map((failureCount) => getRetryDelay(failureCount, 0))).toEqual([
    1000, 2000, 4000,
  ]);
});

test('stops growing at five minutes', () => {
  expect(getRetryDelay(5000, 0)).toBe(300_000);
});

test('lets jitter shorten the delay by up to half', () => {
  expect(getRetryDelay(5000, 1)).toBe(150_000);
});
