const RELEASE_SETTINGS = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.token',
};
const LOCAL_API_URL = 'http://192.168.1.20:8000';
const originalEnvironment = { ...process.env };

function loadConfig(settings: object) {
  Object.assign(process.env, RELEASE_SETTINGS, settings);
  jest.isolateModules(() => jest.requireActual('../../../../app.config'));
}

afterEach(() => {
  Object.keys(RELEASE_SETTINGS).forEach((name) => delete process.env[name]);
  Object.assign(process.env, originalEnvironment);
});

it('accepts a release with an HTTPS address', () => {
  expect(() => loadConfig({})).not.toThrow();
});

it('refuses a release with an HTTP address', () => {
  expect(() => loadConfig({ EXPO_PUBLIC_API_URL: LOCAL_API_URL })).toThrow('https://');
});

it('refuses to build a secret Mapbox token into a release', () => {
  expect(() => loadConfig({ EXPO_PUBLIC_MAPBOX_TOKEN: 'sk.token' })).toThrow('public token');
});

it('accepts an HTTP address in development', () => {
  const settings = { NODE_ENV: 'development', EXPO_PUBLIC_API_URL: LOCAL_API_URL };

  expect(() => loadConfig(settings)).not.toThrow();
});
