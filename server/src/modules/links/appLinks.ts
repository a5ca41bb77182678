export const LINK_RESOURCES = ['spaces', 'enquiries'] as const;

export type LinkResource = (typeof LINK_RESOURCES)[number];

/** A universal link and Android app link: it opens the app where that is installed, and a page elsewhere. */
export function buildAppLink(publicBaseUrl: string, resource: LinkResource, id: string): string {
  return `${publicBaseUrl}/app/${resource}/${id}`;
}

/** iOS does not follow a universal link from a page on the same host, so that page uses the app's scheme. */
export function buildSchemeLink(resource: LinkResource, id: string): string {
  return `deskari://app/${resource}/${encodeURIComponent(id)}`;
}
