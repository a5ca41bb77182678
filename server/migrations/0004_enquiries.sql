create type enquiry_status as enum ('sent', 'replied', 'closed', 'expired');
create type message_kind as enum ('message', 'created', 'closed', 'reopened', 'expired');

create table enquiries (
  id uuid primary key default gen_random_uuid(),
  seeker_id uuid references users on delete set null,
  space_id uuid not null references spaces,
  -- A copy of spaces.operator_id, kept by the triggers below, so that one index orders a whole inbox.
  -- Null when the space has no operator, or was handed to this enquiry's own seeker.
  operator_id uuid,
  idempotency_key text,

  plan_option_id uuid not null references plan_options,
  plan plan not null,
  option_label text not null,
  option_seats integer not null,
  option_price_inr integer not null,
  option_gst_included boolean not null,
  estimated_total_inr bigint,

  team_size integer not null check (team_size between 1 and 500),
  start_date date not null,
  duration integer not null check (duration between 1 and 60),
  message text not null default '' check (char_length(message) <= 1000),
  contact_name text not null,
  contact_phone text,

  status enquiry_status not null default 'sent',
  last_sequence integer not null default 0,
  seeker_read_sequence integer not null default 0 check (seeker_read_sequence between 0 and last_sequence),
  operator_read_sequence integer not null default 0 check (operator_read_sequence between 0 and last_sequence),

  created_at timestamptz not null,
  first_reply_at timestamptz,
  -- Both sort keys have the millisecond precision of a page cursor.
  last_activity_at timestamptz(3) not null,
  awaiting_reply_since timestamptz(3),
  reply_due_date date,
  -- Null once the overdue reminder is queued.
  reminder_due_at timestamptz,

  constraint awaited_reply_has_due_date check ((awaiting_reply_since is null) = (reply_due_date is null)),
  constraint only_open_enquiry_awaits_reply check (awaiting_reply_since is null or status in ('sent', 'replied'))
);
create unique index enquiries_open_index on enquiries (seeker_id, plan_option_id) where status in ('sent', 'replied');
create unique index enquiries_idempotency_index on enquiries (seeker_id, idempotency_key) where idempotency_key is not null;
create index enquiries_seeker_index on enquiries (seeker_id, last_activity_at desc, id desc);
create index enquiries_inbox_index on enquiries (operator_id, last_activity_at desc, id desc);
create index enquiries_needs_reply_index on enquiries (operator_id, awaiting_reply_since, id) where awaiting_reply_since is not null;
create index enquiries_space_index on enquiries (space_id, first_reply_at desc);
create index enquiries_expiry_index on enquiries (created_at) where status = 'sent';
create index enquiries_reminder_index on enquiries (reminder_due_at) where reminder_due_at is not null;

-- Messages and status events, in one gapless sequence per enquiry.
create table enquiry_messages (
  enquiry_id uuid not null references enquiries,
  sequence integer not null check (sequence >= 1),
  id uuid not null default gen_random_uuid(),
  kind message_kind not null,
  sender_role user_role check ((sender_role is null) = (kind = 'expired')),
  sender_id uuid references users on delete set null,
  -- The text of a message or the reason for a close. Empty for other events, and once erased.
  body text not null default '' check (char_length(body) <= 2000),
  idempotency_key text,
  created_at timestamptz not null,
  primary key (enquiry_id, sequence)
);
create unique index enquiry_messages_idempotency_index on enquiry_messages (sender_id, idempotency_key) where idempotency_key is not null;
create index enquiry_messages_sender_index on enquiry_messages (sender_id, created_at desc);

create function set_enquiry_operator() returns trigger language plpgsql as $$
begin
  -- The lock keeps a concurrent reassignment from missing the new row.
  select nullif(operator_id, new.seeker_id) into new.operator_id from spaces where id = new.space_id for share;
  return new;
end $$;

create trigger set_enquiry_operator before insert on enquiries
for each row execute function set_enquiry_operator();

create function reassign_enquiries() returns trigger language plpgsql as $$
begin
  update enquiries set operator_id = nullif(new.operator_id, seeker_id) where space_id = new.id;
  return null;
end $$;

create trigger reassign_enquiries after update of operator_id on spaces
for each row when (old.operator_id is distinct from new.operator_id) execute function reassign_enquiries();
