-- Admins are not users, so no app token can resolve to one.
create table admins (
  id uuid primary key default gen_random_uuid(),
  email text not null unique
);

create table admin_sessions (
  token_hash text primary key,
  admin_id uuid not null references admins on delete cascade,
  expires_at timestamptz not null
);

-- The orders of the back office's lists.
create index spaces_name_index on spaces (name, id) include (status);
create index users_operator_index on users (name, id) where role = 'operator';
create index reviews_recency_index on reviews (created_at desc, id desc) include (status, rating);
