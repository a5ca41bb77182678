create type space_type as enum ('coworking', 'hot_desk', 'private_office', 'managed_office', 'virtual_office');
create type space_status as enum ('draft', 'live', 'paused');
create type review_status as enum ('visible', 'hidden');

-- An amenity's index in this list is its bit in search_entries.amenity_mask, so only append.
create function list_amenities() returns text[] immutable
return array[
  'wifi', 'power_backup', 'near_metro', 'meeting_rooms', 'tea_coffee', 'parking', 'access_24x7',
  'air_conditioning', 'printing', 'reception', 'lockers', 'phone_booths', 'cafeteria', 'mail_handling',
  'gst_registration'
];

create table spaces (
  id uuid primary key default gen_random_uuid(),
  operator_id uuid references users on delete set null,
  -- The operator's own reference, which keys the listing import.
  listing_code text,
  city_id text not null references cities,
  locality text not null,
  name text not null,
  type space_type not null,
  address_line text not null,
  lat double precision not null check (lat between -90 and 90),
  lon double precision not null check (lon between -180 and 180),
  photos text[] not null default '{}',
  amenities text[] not null default '{}' check (amenities <@ list_amenities()),
  capacity_max integer not null check (capacity_max >= 1),
  hours text not null,
  rating_avg double precision not null default 0 check (rating_avg between 0 and 5),
  rating_count integer not null default 0 check (rating_count >= 0),
  status space_status not null default 'draft',
  median_reply_hours double precision check (median_reply_hours >= 0),
  unique (operator_id, listing_code),
  constraint live_space_has_operator check (status <> 'live' or operator_id is not null)
);
create index spaces_locality_index on spaces (city_id, locality) where status = 'live';

create table plan_options (
  id uuid primary key default gen_random_uuid(),
  space_id uuid not null references spaces,
  plan plan not null,
  label text not null,
  seats integer not null check (seats >= 1),
  price_inr integer not null check (price_inr > 0),
  gst_included boolean not null,
  is_archived boolean not null default false
);
create index plan_options_space_index on plan_options (space_id);
create unique index plan_options_label_index on plan_options (space_id, plan, lower(label)) where not is_archived;

create table reviews (
  id uuid primary key default gen_random_uuid(),
  space_id uuid not null references spaces,
  user_id uuid references users on delete set null,
  rating integer not null check (rating between 1 and 5),
  text text not null check (char_length(text) <= 1000),
  status review_status not null default 'visible',
  -- The millisecond precision of a page cursor.
  created_at timestamptz(3) not null,
  unique (user_id, space_id)
);
create index reviews_space_index on reviews (space_id, created_at desc, id desc) include (status, rating);

create table saved_spaces (
  user_id uuid not null references users on delete cascade,
  space_id uuid not null references spaces,
  saved_at timestamptz(3) not null,
  primary key (user_id, space_id)
);
create index saved_spaces_recency_index on saved_spaces (user_id, saved_at desc, space_id desc);

create table recent_views (
  user_id uuid not null references users on delete cascade,
  space_id uuid not null references spaces,
  viewed_at timestamptz not null,
  filter_snapshot jsonb not null,
  primary key (user_id, space_id)
);

create function is_priced_per_seat(type space_type, seats integer) returns boolean immutable
return seats = 1 and type <> 'virtual_office';

-- The listed price of one day or month for the whole team. Null when an office does not seat team_size.
create function calculate_team_total(type space_type, seats integer, price_inr integer, team_size integer)
returns bigint immutable
return case
  when is_priced_per_seat(type, seats) then price_inr::bigint * team_size
  when seats >= team_size or type = 'virtual_office' then price_inr
end;
