create table users (
  id uuid primary key default gen_random_uuid(),
  phone text unique,
  email text unique,
  display_name text not null default '',
  city text,
  avatar_id uuid,
  language text not null check (language in ('ar', 'en')),
  role text not null default 'user' check (role in ('user', 'moderator')),
  status text not null default 'active' check (status in ('active', 'suspended')),
  suspension_reason text,
  terms_accepted_at timestamptz,
  is_profile_complete boolean not null generated always as
    (display_name <> '' and city is not null and terms_accepted_at is not null) stored,
  created_at timestamptz not null,
  check (phone is not null or email is not null),
  -- Lets other tables carry a copy of the status that PostgreSQL keeps true.
  unique (id, status)
);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  seq bigint not null generated always as identity,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id, blocker_id);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  last_used_at timestamptz not null
);
create index on sessions (user_id);

create table sign_in_codes (
  -- A keyed hash of the address and of what the code is for.
  key text primary key,
  code_hash text not null,
  tries integer not null default 0,
  sent_at timestamptz not null
);

create table daily_quotas (
  day date not null,
  key text not null,
  used integer not null,
  primary key (day, key)
);
