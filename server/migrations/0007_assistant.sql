-- Only a completed turn has a row, so the daily limit is a count of rows.
create table assistant_turns (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  is_follow_up boolean not null,
  input text not null,
  input_mode text not null check (input_mode in ('text', 'voice')),
  parsed_criteria jsonb not null,
  summary text not null,
  results jsonb not null,
  relaxations jsonb not null,
  created_at timestamptz not null
);
create index assistant_turns_user_index on assistant_turns (user_id, sequence) include (created_at);
