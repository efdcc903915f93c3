import { findDevelopmentSources } from '../../../dev/node/developmentSources';

it.each([
  '/dev/services/FakeLocationSource.ts',
  '/test/fakes/FakeVoice.ts',
  '/e2e/support/appFixture.ts',
  '/node_modules/react-native-web/dist/index.js',
  '/node_modules/expo-dev-client/build/DevClient.js',
])('reports %s', (source) => {
  expect(findDevelopmentSources(['/index.ts', '/src/App.tsx', source])).toEqual([source]);
});

it("accepts a dependency's own dev directory", () => {
  expect(findDevelopmentSources(['/index.ts', '/node_modules/library/dev/index.js'])).toEqual([]);
});

it('throws when the paths are not relative to the repository root', () => {
  expect(() => findDevelopmentSources(['/splitwater/index.ts'])).toThrow('must include /index.ts');
});
