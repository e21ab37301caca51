export function getFileTitle(fileName: string): string {
  return fileName.replace(/\.\w+$/, '').trim();
}

/** Returns an empty string when `uri` ends in an identifier, as many Android content URIs do. */
export function getFileNameFromUri(uri: string): string {
  const lastSegment =
    uri
      .replace(/[?#].*/s, '')
      .split(/\/|%2F|%3A/i)
      .pop() ?? '';
  try {
    return /\.\w+$/.test(lastSegment) ? decodeURIComponent(lastSegment) : '';
  } catch {
    return lastSegment;
  }
}
