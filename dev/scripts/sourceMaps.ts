/** Reads a release bundle's source map, whose paths are relative to the project root. */
import {SourceMap, type SourceMapPayload} from 'node:module';

const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|e2e)\/|node_modules\/(react-native-web|react-dom)\//;
const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

export const listDevelopmentSources = (sources: string[]): string[] =>
  sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));

/** Returns each package's size in bytes, largest first. Metro writes one module a line. */
export const measurePackages = (
  bundle: string,
  payload: SourceMapPayload,
): [string, number][] => {
  const sourceMap = new SourceMap(payload);
  const getPackageName = (line: string, lineIndex: number): string => {
    const entry = sourceMap.findEntry(lineIndex, line.length);
    if (!('generatedLine' in entry) || entry.generatedLine !== lineIndex) {
      return '(JSON and assets)';
    }
    return PACKAGE_NAME_PATTERN.exec(entry.originalSource)?.[1] ?? '(app)';
  };

  const sizes = new Map<string, number>();
  bundle.split('\n').forEach((line, lineIndex) => {
    const name = getPackageName(line, lineIndex);
    sizes.set(name, (sizes.get(name) ?? 0) + Buffer.byteLength(line));
  });
  return [...sizes].sort(([, left], [, right]) => right - left);
};
