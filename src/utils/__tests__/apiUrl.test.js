import { parseApiUrl } from '../apiUrl';

test('a release build accepts HTTPS and drops a trailing slash', () => {
  expect(parseApiUrl('https://api.example.com/', { isRelease: true })).toBe(
    'https://api.example.com',
  );
});

test.each(['http://api.example.com', 'api.example.com', 'https://', '', undefined])(
  'a release build refuses %p',
  (value) => {
    expect(() => parseApiUrl(value, { isRelease: true })).toThrow(
      'EXPO_PUBLIC_API_URL must be an https:// URL',
    );
  },
);

test('a debug build accepts HTTP', () => {
  expect(parseApiUrl('http://localhost:3000', { isRelease: false })).toBe('http://localhost:3000');
});
