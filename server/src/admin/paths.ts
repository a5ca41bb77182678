export const ADMIN_PATH = '/admin';
export const ASSETS_PATH = `${ADMIN_PATH}/assets`;
export const SIGN_IN_PATH = `${ADMIN_PATH}/sign-in`;
export const LISTINGS_PATH = `${ADMIN_PATH}/listings`;
export const OPERATORS_PATH = `${ADMIN_PATH}/operators`;
export const REVIEWS_PATH = `${ADMIN_PATH}/reviews`;

export function getListingPath(listingId: string): string {
  return `${LISTINGS_PATH}/${listingId}`;
}

/** Omits the parameters that are undefined or empty. */
export function buildUrl(path: string, parameters: object): string {
  const searchParams = new URLSearchParams(Object.entries(parameters).filter(([, value]) => value));
  return searchParams.size > 0 ? `${path}?${searchParams}` : path;
}
