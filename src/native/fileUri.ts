const FILE_SCHEME = 'file://';

/** Returns `path` as a percent-encoded `file://` URI. A URI is returned as is. */
export function convertPathToUri(path: string): string {
  return path.startsWith('/')
    ? FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/')
    : path;
}

/** Returns the path that a `file://` URI names. A path is returned as is. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}
