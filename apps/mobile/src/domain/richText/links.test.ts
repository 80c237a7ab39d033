import { parseLinkUrl } from './links';

test.each([
  [' example.com/a?b=1 ', 'https://example.com/a?b=1'],
  ['http://example.com', 'http://example.com'],
  ['ada@example.com', 'mailto:ada@example.com'],
])('reads %j as %j', (input, expectedUrl) => {
  expect(parseLinkUrl(input)).toBe(expectedUrl);
});

test.each(['', 'two words', 'javascript:alert(document.title)', 'file:///etc/hosts'])(
  'refuses %j',
  (input) => {
    expect(() => parseLinkUrl(input)).toThrow('Enter a web or email address');
  },
);
