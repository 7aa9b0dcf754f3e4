import path from 'node:path';

const RELEASE_SOURCE_PATTERN =
  /^(node_modules\/|src\/(?!.*(__tests__|\.test\.))|(App\.tsx|index\.js|app\.json)$)/;

/**
 * Returns the entries of a source map's `sources` that are neither a dependency nor app code,
 * relative to the working directory. Metro's own, such as `__prelude__`, have no absolute path.
 */
export function findNonReleaseSources(sources) {
  return sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(modulePath => !RELEASE_SOURCE_PATTERN.test(modulePath));
}
