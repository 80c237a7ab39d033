import { getDevelopmentServerUrl, parseServerUrl } from './serverUrl';

test.each([
  [' Notes.Example.com ', 'https://notes.example.com'],
  ['example.com:8443/inkfold/', 'https://example.com:8443/inkfold'],
  ['HTTP://192.168.1.20:8080/?a=1#b', 'http://192.168.1.20:8080'],
])('parses %j as %s', (input, expectedUrl) => {
  expect(parseServerUrl(input)).toBe(expectedUrl);
});

test.each(['', 'my server', 'https://', 'ftp://example.com', 'name@example.com'])(
  'refuses %j',
  (input) => {
    expect(parseServerUrl(input)).toBeNull();
  },
);

test('finds the development server on port 8080 of the bundler host', () => {
  expect(getDevelopmentServerUrl('192.168.1.20:8081')).toBe('http://192.168.1.20:8080');
});
