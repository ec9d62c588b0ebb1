import {getDevelopmentApiUrl} from './developmentApiUrl';

it.each([
  [
    'http://10.0.2.2:8081/dev/phone/index.bundle?dev=true',
    'http://10.0.2.2:8000',
  ],
  ['http://localhost:8081/dev/phone/index.bundle', 'http://localhost:8000'],
  ['file:///Prontia.app/main.jsbundle', 'http://localhost:8000'],
])('maps the bundle URL %s to %s', (bundleUrl, expected) => {
  expect(getDevelopmentApiUrl(bundleUrl)).toBe(expected);
});
