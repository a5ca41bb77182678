import type { ComponentChildren, VNode } from 'preact';
import { useContext } from 'preact/hooks';

import { Logo } from '../../Logo.js';
import { PageContext } from '../pageContext.js';
import { ADMIN_PATH, LISTINGS_PATH, OPERATORS_PATH, REVIEWS_PATH } from '../paths.js';
import { Banner, PageBanners } from './Banner.js';
import { Document } from './Document.js';
import { Icon } from './Icon.js';

const SECTIONS = [
  { name: 'Listings', path: LISTINGS_PATH, icon: 'business' },
  { name: 'Operators', path: OPERATORS_PATH, icon: 'people' },
  { name: 'Reviews', path: REVIEWS_PATH, icon: 'star' },
] as const;

interface LayoutProps {
  title: string;
  section?: (typeof SECTIONS)[number]['name'];
  isNarrow?: boolean;
  children: ComponentChildren;
}

function Navigation({ section }: Pick<LayoutProps, 'section'>): VNode {
  return (
    <nav aria-label="Sections">
      {SECTIONS.map(({ name, path, icon }) => (
        <a href={path} aria-current={name === section}>
          <Icon name={name === section ? icon : `${icon}-outline`} />
          {name}
        </a>
      ))}
    </nav>
  );
}

export function Layout({ title, section, isNarrow, children }: LayoutProps): VNode {
  const { admin, failure } = useContext(PageContext);
  return (
    <Document title={title}>
      <header class="top-bar">
        <a class="brand" href={ADMIN_PATH}>
          <Logo size={32} />
          Deskari
        </a>
        {admin && <Navigation section={section} />}
        {admin && (
          <form class="account" method="post" action={`${ADMIN_PATH}/sign-out`}>
            <span class="account-email">{admin.email}</span>
            <button>
              <Icon name="log-out-outline" />
              Sign out
            </button>
          </form>
        )}
      </header>
      <main class={isNarrow ? 'page narrow' : 'page'}>
        <PageBanners />
        {failure?.fieldErrors && (
          <Banner tone="danger">Nothing was saved. Check the fields marked below.</Banner>
        )}
        {children}
      </main>
    </Document>
  );
}
