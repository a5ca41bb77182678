/**
 * React Navigation writes each route's path to the address bar, but Metro serves the preview only at
 * /index.html. Keeping the path in the fragment (/index.html#/app/spaces/1) makes reloads and links work.
 */
export function installFragmentHistory(): void {
  const pageUrl = location.pathname + location.search;
  const pushState = history.pushState.bind(history);
  const replaceState = history.replaceState.bind(history);

  function exposeRoutePath(): void {
    replaceState(history.state, '', location.hash.slice(1) || '/');
  }

  history.pushState = (state, title, path): void => pushState(state, title, `${pageUrl}#${path}`);
  history.replaceState = (state, title, path): void => replaceState(state, title, `${pageUrl}#${path}`);

  // The navigator reads `location` at startup and on `popstate`, then rewrites it through `replaceState`.
  exposeRoutePath();
  window.addEventListener('popstate', exposeRoutePath);
}
