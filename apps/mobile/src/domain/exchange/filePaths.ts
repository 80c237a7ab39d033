export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getDirectory(path: string): string {
  return path.slice(0, -getBaseName(path).length);
}

export function removeExtension(path: string): string {
  return path.replace(/\.[^./]*$/, '');
}

/** Paths with equal keys name the same file on Windows or macOS. */
export function getPathKey(path: string): string {
  return path.normalize('NFC').toLowerCase();
}

/** Resolves `reference` against the directory of `filePath`. */
export function resolvePath(filePath: string, reference: string): string {
  const segments = filePath.split('/').slice(0, -1);
  for (const segment of reference.split(/[/\\]/)) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return segments.join('/');
}
