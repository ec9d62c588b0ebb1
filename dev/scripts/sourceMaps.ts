/** Each `sources` parameter lists a source map's files, relative to the project root. */

const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|e2e)\/|node_modules\/(react-native-web|react-dom)\//;
const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

export const listDevelopmentSources = (sources: string[]): string[] =>
  sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));

/** Returns each package's size in bytes, largest first. */
export const measurePackages = (
  bundle: string,
  sources: string[],
): [string, number][] => {
  // After its polyfills, Metro writes one __d() call for each source, in the same order.
  const modules = bundle.split('\n__d(').slice(1);
  const moduleSources = sources.slice(-modules.length);
  const sizes = new Map<string, number>();
  modules.forEach((code, index) => {
    const name =
      moduleSources[index]?.match(PACKAGE_NAME_PATTERN)?.[1] ?? 'src';
    sizes.set(name, (sizes.get(name) ?? 0) + Buffer.byteLength(code));
  });
  return [...sizes].sort(([, left], [, right]) => right - left);
};
