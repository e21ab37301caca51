const DESTINATIONS = ['position', 'guidance', 'activity', 'mark', 'scan'] as const;

export type LinkDestination = (typeof DESTINATIONS)[number];

/** A link names a screen and carries no data, so any other app or web page may open one. */
const LINK_PATTERN = /^romer:\/\/\/?([a-z]+)\/?$/i;

export function createAppLink(destination: LinkDestination): string {
  return `romer://${destination}`;
}

/** Returns null for another scheme, an unknown destination, and a link with a path, query or fragment. */
export function parseAppLink(url: string): LinkDestination | null {
  const name = LINK_PATTERN.exec(url)?.[1].toLowerCase();
  return DESTINATIONS.find((destination) => destination === name) ?? null;
}
