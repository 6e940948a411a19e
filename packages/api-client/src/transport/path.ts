/** A template tag that keeps each id inside its own path segment. */
export function path(fixed: TemplateStringsArray, ...ids: string[]): string {
  return String.raw(fixed, ...ids.map(encodeURIComponent));
}
