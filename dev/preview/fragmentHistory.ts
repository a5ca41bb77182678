import { navigationRef } from '@/navigation/navigationRef';

/**
 * React Navigation writes each route's path to the address bar, but Metro serves the preview only at
 * /index.html. Keeping the path in the fragment (/index.html#/app/spaces/1) makes reloads and links work.
 */
export function installFragmentHistory(): void {
  const pageUrl = location.pathname + location.search;
  const pushState = history.pushState.bind(history);
  const replaceState = history.replaceState.bind(history);

  function getFragmentUrl(path?: string | URL | null): string {
    const { pathname, search } = new URL(path ?? '/', location.origin);
    return `${pageUrl}#${pathname}${search}`;
  }

  function moveFragmentToPath(): void {
    replaceState(history.state, '', location.hash.slice(1) || '/');
  }

  function movePathToFragment(): void {
    if (!location.hash) replaceState(history.state, '', getFragmentUrl(location.href));
  }

  history.pushState = (state, title, path) => pushState(state, title, getFragmentUrl(path));
  history.replaceState = (state, title, path) => replaceState(state, title, getFragmentUrl(path));

  // The navigator reads `location.pathname` at startup and in its own `popstate` listener.
  moveFragmentToPath();
  navigationRef.addListener('ready', movePathToFragment);
  window.addEventListener('popstate', () => {
    moveFragmentToPath();
    setTimeout(movePathToFragment);
  });
}
