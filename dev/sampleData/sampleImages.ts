import path from 'node:path';

/** The images are generated, with invented companies, people and vehicles. */
export function getSampleImagePath(fileName: string): string {
  return path.join(__dirname, 'images', fileName);
}
