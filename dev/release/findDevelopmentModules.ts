import {relative, sep} from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'test'];

/** Returns the source map `sources` that must not ship, relative to the working directory. */
export function findDevelopmentModules(sources: string[]): string[] {
  return sources
    .map(source => relative('.', source))
    .filter(path =>
      DEVELOPMENT_DIRECTORIES.some(directory =>
        path.startsWith(directory + sep),
      ),
    );
}
