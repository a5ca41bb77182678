create type plan as enum ('day', 'monthly');
create type user_role as enum ('seeker', 'operator');
create type identity_kind as enum ('email', 'phone');
create type sign_in_method as enum ('email', 'phone', 'passkey');
create type code_purpose as enum ('sign_in', 'add_identity', 'admin_sign_in');

create table cities (
  id text primary key,
  name text not null,
  state text not null,
  lat double precision not null check (lat between -90 and 90),
  lon double precision not null check (lon between -180 and 180),
  former_names text[] not null default '{}'
);

create table users (
  id uuid primary key default gen_random_uuid(),
  -- Opaque user handle for passkeys.
  auth_subject text not null unique default gen_random_uuid()::text,
  name text not null default '' check (char_length(name) <= 100),
  -- A plain contact detail. Sign-in and notifications use identities only.
  phone text check (phone ~ '^\+91[6-9][0-9]{9}$'),
  company text check (char_length(company) <= 100),
  default_city_id text references cities,
  default_plan plan not null default 'monthly',
  role user_role not null default 'seeker',
  created_at timestamptz not null
);

create table identities (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  kind identity_kind not null,
  identifier text not null unique,
  created_at timestamptz not null
);
create index identities_user_index on identities (user_id);

-- Unsent notices. The recipient is a copy, so that removing its identity cannot suppress the notice.
create table account_notices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  recipient text not null,
  added_method sign_in_method not null
);
create index account_notices_user_index on account_notices (user_id);

create table one_time_codes (
  id uuid primary key default gen_random_uuid(),
  identifier_hash text not null,
  purpose code_purpose not null,
  code_hash text not null,
  -- Equal across the unexpired codes of one identifier and purpose.
  wrong_attempt_count integer not null,
  expires_at timestamptz not null
);
create index one_time_codes_identifier_index on one_time_codes (identifier_hash, purpose);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash text not null unique,
  expires_at timestamptz not null
);
create index sessions_user_index on sessions (user_id);
create index sessions_expiry_index on sessions (expires_at);

-- The columns and their order are fixed by rate-limiter-flexible.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- The columns are fixed by @socket.io/postgres-adapter.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
