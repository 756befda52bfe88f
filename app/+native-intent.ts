import { resolveExternalLink } from '@/src/utils/links/deepLinks';

export function redirectSystemPath({ path }: { path: string }): string {
  return resolveExternalLink(path);
}
