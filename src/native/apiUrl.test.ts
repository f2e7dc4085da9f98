import {resolveApiUrl} from './apiUrl';

it('defaults to the development server in a debug build', () => {
  expect(resolveApiUrl(undefined, true)).toBe('http://localhost:4000');
});

it('removes a trailing slash', () => {
  expect(resolveApiUrl('https://runboard.example.com/', false)).toBe(
    'https://runboard.example.com',
  );
});

it.each([undefined, 'http://runboard.example.com'])(
  'refuses %s in a release build',
  configuredUrl => {
    expect(() => resolveApiUrl(configuredUrl, false)).toThrow('must be an https: URL');
  },
);
