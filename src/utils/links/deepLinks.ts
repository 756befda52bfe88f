/** Its scheme is `scheme` in the app config. */
export const HOME_URL = 'rigfolio:///';

const RIG_LINK = /^(?:rigfolio:)?\/+rigs\/([\w-]+)\/?$/; // "rigfolio:///rigs/3f2c"
const PATH_SEGMENT = /^[\w-]+$/; // "3f2c-9a"

/** Static routes that take precedence over `[rigId]` and `[profileId]`. */
const RESERVED_SEGMENTS = ['index', 'new', 'system-report', 'upgrade'];

/** Returns whether `id` addresses its own screen when used as a route segment. */
export function isRoutableId(id: string): boolean {
  return PATH_SEGMENT.test(id) && !RESERVED_SEGMENTS.includes(id);
}

export function getRigUrl(rigId: string): string {
  return `${HOME_URL}rigs/${encodeURIComponent(rigId)}`;
}

/** Maps a link from outside the app to a route. Only rig detail is reachable; anything else opens home. */
export function resolveExternalLink(url: string): string {
  const rigId = RIG_LINK.exec(url)?.[1];
  return rigId && isRoutableId(rigId) ? `/rigs/${rigId}` : '/';
}
