-- The earthdistance extension does this too, but only a superuser may install it.
create function km_between(lat1 float8, lng1 float8, lat2 float8, lng2 float8) returns integer
language sql immutable parallel safe
return round(2 * 6371 * asin(sqrt(sind((lat2 - lat1) / 2) ^ 2 + cosd(lat1) * cosd(lat2) * sind((lng2 - lng1) / 2) ^ 2)));

-- Where each user has ever posted what. It outlasts edits and deletions of the listings.
create table posting_history (
  user_id uuid not null references users on delete cascade,
  category_id text not null,
  city text not null,
  primary key (user_id, category_id, city)
);
insert into posting_history select distinct owner_id, category_id, city from listings;
create index on posting_history (category_id, city, user_id);
create index on users (city);

-- A user with no row here has the defaults.
create table providers (
  user_id uuid primary key references users on delete cascade,
  kinds text[] not null default '{}',
  base_lat float8,
  base_lng float8,
  is_on_duty boolean not null default true,
  wants_sms boolean not null default false
);

create table requests (
  id uuid primary key,
  seq bigint not null generated always as identity,
  owner_id uuid not null references users on delete cascade,
  client_id uuid,
  type text not null check (type in ('transport', 'repair', 'part')),
  -- An open request past expires_at is read as expired, so no timer has to change it.
  status text not null default 'open' check (status in ('open', 'matched', 'closed')),
  is_hidden boolean not null default false,
  origin_city text not null,
  destination text,
  temp_class text,
  pickup_date date,
  tons float8,
  cargo text,
  note text not null,
  is_loaded boolean,
  unit_brand text,
  alarm_code text,
  photo_id uuid,
  lat float8,
  lng float8,
  -- The rounded pin, or the city's centre. Every distance is measured from here.
  rough_lat float8 not null,
  rough_lng float8 not null,
  notified_count integer,
  accepted_id uuid references users on delete set null,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  unique (owner_id, client_id)
);
create index on requests (owner_id, seq);
create index on requests (origin_city, expires_at) where status = 'open';
create index on requests (accepted_id) where accepted_id is not null;

-- The board shows a provider the requests from other cities that they were told of.
create index on notifications (user_id, created_at) include (ref_id) where type = 'new_request';

alter table conversations
  add column request_id uuid references requests on delete set null,
  add unique (request_id, visitor_id);

create table offers (
  id uuid primary key default gen_random_uuid(),
  seq bigint not null generated always as identity,
  request_id uuid not null references requests on delete cascade,
  responder_id uuid not null references users on delete cascade,
  conversation_id uuid not null,
  price_sar numeric(11, 2),
  arrival_minutes integer,
  note text,
  distance_km integer not null,
  created_at timestamptz not null,
  unique (request_id, responder_id)
);
create index on offers (responder_id, seq);
