const FILE_SCHEME = 'file://';

/** Encodes each segment, because `encodeURI` leaves `#` and `?` as they are. */
export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(uri: string): string {
  if (!uri.startsWith(FILE_SCHEME)) {
    throw new Error(`uri must start with ${FILE_SCHEME}, got ${uri}`);
  }
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
