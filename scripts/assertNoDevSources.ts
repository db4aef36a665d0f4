import path from 'node:path';

const DEV_DIRECTORIES = ['dev', 'test', 'bench'];

/** Throws if a source map's sourcePaths include a file that a release must not contain. */
export function assertNoDevSources(sourcePaths: string[], projectDirectory: string): void {
  const devPaths = sourcePaths
    .map(sourcePath => path.relative(projectDirectory, sourcePath))
    .filter(relativePath => DEV_DIRECTORIES.includes(relativePath.split(path.sep)[0]));
  if (devPaths.length > 0) {
    throw new Error(`The release bundle contains development sources: ${devPaths.join(', ')}`);
  }
}
