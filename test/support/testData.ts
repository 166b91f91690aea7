import path from 'node:path';

/** Resolves a path inside the directory that holds the third-party `corpus/` and `tools/`. */
export function getTestDataPath(...segments: string[]): string {
  const directory = process.env.ROWTONE_TEST_DATA;
  if (!directory) throw new Error('ROWTONE_TEST_DATA must name the directory that holds corpus/');
  return path.resolve(directory, ...segments);
}
