const ENTRY_SOURCE = '/index.ts';
const TOOLING_DIRECTORY = /^\/(dev|test|e2e)\//;
const DEVELOPMENT_PACKAGE = /\/node_modules\/(react-native-web|react-dom|expo-dev-[\w-]+)\//;

/** Returns the entries of a source map's `sources` that must not be in a production bundle. */
export function findDevelopmentSources(sources: readonly string[]): string[] {
  // With another path format, the patterns would match nothing and every bundle would pass.
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`sources must include ${ENTRY_SOURCE}`);
  return sources.filter(
    (source) => TOOLING_DIRECTORY.test(source) || DEVELOPMENT_PACKAGE.test(source),
  );
}
