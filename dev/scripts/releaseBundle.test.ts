import {transformFileSync} from '@babel/core';
import {listDevelopmentSources, measurePackages} from './sourceMaps';

const compileEntry = apiUrl => {
  jest.replaceProperty(process, 'env', {...process.env, API_URL: apiUrl});
  return transformFileSync('index.js').code;
};

afterEach(() => jest.restoreAllMocks());

it('inlines API_URL without its trailing slash', () => {
  expect(compileEntry('https://example.com/api/')).toMatch(
    /apiUrl: ?"https:\/\/example.com\/api"/,
  );
});

it.each([undefined, 'http://example.com', 'example.com', 'https://'])(
  'rejects the API_URL %s',
  apiUrl => {
    expect(() => compileEntry(apiUrl)).toThrow(
      'A release build requires an https API_URL',
    );
  },
);

it('attributes the modules of a bundle to their packages', () => {
  const bundle = 'polyfill\n__d(1)\n__d(12\n3)';
  const sources = ['__prelude__', 'index.js', 'node_modules/@scope/name/a.js'];

  expect(measurePackages(bundle, sources)).toEqual([
    ['@scope/name', 5],
    ['src', 2],
  ]);
});

it('finds development modules among the sources of a bundle', () => {
  const sources = [
    'src/device/Device.ts',
    'dev/FakePushGateway.ts',
    'node_modules/react-native-web/dist/index.js',
  ];

  expect(listDevelopmentSources(sources)).toEqual([
    'dev/FakePushGateway.ts',
    'node_modules/react-native-web/dist/index.js',
  ]);
});
