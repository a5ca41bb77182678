create table passkeys (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  credential_id text not null unique,
  public_key bytea not null,
  signature_count bigint not null,
  -- Identifies the password manager or security key model.
  aaguid text not null,
  created_at timestamptz not null,
  last_used_at timestamptz
);
create index passkeys_user_index on passkeys (user_id);

-- A challenge is signed rather than stored. Only a verified response adds a row, which prevents a replay.
create table consumed_passkey_challenges (
  challenge text primary key,
  consumed_at timestamptz not null
);
