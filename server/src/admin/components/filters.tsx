import type { ComponentChildren, VNode } from 'preact';

import { formatNumber } from '../../utils/number.js';
import { MAX_QUERY_LENGTH } from '../filter.schemas.js';
import { buildUrl } from '../paths.js';
import { type Choices, Options } from './fields.js';
import { Icon } from './Icon.js';

/** A list's address, and the filter that its query string holds. */
export interface ListLocation {
  path: string;
  filter: { query: string; status?: string; page: number };
}

interface StatusTab {
  label: string;
  status?: string;
  count?: number;
}

interface SearchFormProps extends ListLocation {
  placeholder: string;
  children?: ComponentChildren;
}

interface FilterSelectProps {
  name: string;
  label: string;
  emptyLabel: string;
  choices: Choices;
  value?: string;
}

/** The first page of the list with `changes` applied to its filter. */
function buildFilterUrl({ path, filter }: ListLocation, changes: object): string {
  return buildUrl(path, { ...filter, ...changes, page: undefined });
}

export function StatusTabs({ tabs, ...location }: ListLocation & { tabs: StatusTab[] }): VNode {
  return (
    <nav class="tabs" aria-label="Status">
      {tabs.map(({ label, status, count }) => (
        <a href={buildFilterUrl(location, { status })} aria-current={status === location.filter.status}>
          {label}
          {count !== undefined && <small>{formatNumber(count)}</small>}
        </a>
      ))}
    </nav>
  );
}

export function SearchForm({ path, filter, placeholder, children }: SearchFormProps): VNode {
  return (
    <form class="search-form" role="search" action={path}>
      {filter.status && <input type="hidden" name="status" value={filter.status} />}
      <input
        type="search"
        name="query"
        value={filter.query}
        maxLength={MAX_QUERY_LENGTH}
        placeholder={placeholder}
        aria-label={placeholder}
      />
      {children}
      <button class="button">
        <Icon name="search" />
        Search
      </button>
    </form>
  );
}

export function FilterSelect({ name, label, emptyLabel, choices, value }: FilterSelectProps): VNode {
  return (
    <select name={name} aria-label={label}>
      <option value="">{emptyLabel}</option>
      <Options choices={choices} selectedValue={value} />
    </select>
  );
}

/** A filter that a link applied. It stays through searches until the admin removes it. */
export function AppliedFilter(props: ListLocation & { name: string; value: string; label: string }): VNode {
  const { name, value, label, ...location } = props;
  return (
    <>
      <input type="hidden" name={name} value={value} />
      <a
        class="applied-filter"
        href={buildFilterUrl(location, { [name]: undefined })}
        aria-label={`Remove filter: ${label}`}
      >
        {label}
        <Icon name="close" />
      </a>
    </>
  );
}
