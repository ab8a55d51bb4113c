create sequence receipt_numbers start 100001;

-- The ledger. It outlives the listing and the account.
create table commissions (
  id uuid primary key default gen_random_uuid(),
  seq bigint not null generated always as identity,
  listing_id uuid references listings on delete set null,
  seller_id uuid references users on delete set null,
  deal_amount_sar numeric(11, 2) not null,
  amount_sar numeric(11, 2) not null,
  status text not null default 'due' check (status in ('due', 'pending', 'paid', 'failed')),
  failure text,
  gateway_ref text,
  receipt_number integer unique,
  paid_at timestamptz,
  created_at timestamptz not null
);
create index on commissions (seller_id, seq);
create index on commissions (listing_id, seq);

create table commission_corrections (
  commission_id uuid not null references commissions,
  old_deal_amount_sar numeric(11, 2) not null,
  new_deal_amount_sar numeric(11, 2) not null,
  created_at timestamptz not null
);

-- A card form at the gateway. Its id is the reference that the payer sees.
create table payment_sessions (
  id uuid primary key,
  commission_id uuid not null references commissions,
  amount_sar numeric(11, 2) not null,
  is_live boolean not null default true,
  -- Null until the gateway's answer to creating it is known.
  gateway_id text unique,
  -- Until then, a server may still be waiting for that answer.
  creating_until timestamptz not null,
  check_after timestamptz,
  created_at timestamptz not null
);
create unique index one_live_session on payment_sessions (commission_id) where is_live;
create index on payment_sessions (commission_id);
create index on payment_sessions (check_after) where check_after is not null;

-- One press of Pay. A retry is a new attempt on the same session.
create table payment_attempts (
  seq bigint primary key generated always as identity,
  session_id uuid not null references payment_sessions,
  status text not null default 'pending' check (status in ('pending', 'paid', 'failed')),
  failure text,
  -- The session's declines from before this attempt, which must not fail it.
  earlier_declines text[] not null,
  created_at timestamptz not null
);
create index on payment_attempts (session_id, seq);

-- Money that the gateway confirmed and that paid no commission.
create table refunds_due (
  payment_id text primary key,
  session_id uuid not null references payment_sessions,
  minor_units bigint not null,
  currency text not null
);
