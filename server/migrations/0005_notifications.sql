create type device_platform as enum ('ios', 'android');
create type notification_event as enum ('created', 'message', 'closed', 'overdue', 'expired');

create table devices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  session_id uuid not null unique references sessions on delete cascade,
  token_hash text not null unique,
  platform device_platform not null
);
create index devices_user_index on devices (user_id);

-- A push holds no text. It is worded on collection, so an erased name or message never reaches a phone.
create table pushes (
  id uuid primary key default gen_random_uuid(),
  -- Insertion order, which is also the pagination key.
  ordinal bigint generated always as identity,
  device_id uuid not null references devices on delete cascade,
  enquiry_id uuid not null references enquiries on delete cascade,
  event notification_event not null,
  recipient_role user_role not null,
  sequence integer not null,
  expires_at timestamptz not null,
  unique (device_id, enquiry_id, event, sequence)
);
create index pushes_expiry_index on pushes (expires_at);

-- When the last e-mail about a thread was queued for a recipient.
create table email_windows (
  recipient_id uuid not null references users on delete cascade,
  enquiry_id uuid not null references enquiries on delete cascade,
  opened_at timestamptz not null,
  primary key (recipient_id, enquiry_id)
);
