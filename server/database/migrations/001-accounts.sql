-- Every table of synced records has (roastery_id, id, seq). Its other columns
-- are the record's fields in snake_case, except columns named *_key, which hold
-- the domain's computed keys. Foreign keys are deferred so that a commit can
-- write its tables in any order.

create table roasteries (
  id uuid primary key,
  roastery_id uuid not null check (roastery_id = id),
  seq bigint not null,
  name text not null,
  currency text not null check (currency ~ '^[A-Z]{3}$'),
  time_zone text not null,
  low_stock_kg numeric(15, 3) not null check (low_stock_kg >= 0),
  weight_unit text not null check (weight_unit in ('kg', 'lb')),
  freshness_days integer not null check (freshness_days > 0),
  unique (roastery_id, id)
);

create table users (
  roastery_id uuid not null references roasteries initially deferred,
  id uuid not null,
  seq bigint not null,
  email text not null,
  name text not null,
  role text not null check (role in ('admin', 'sales', 'warehouse', 'production')),
  is_active boolean not null,
  primary key (roastery_id, id),
  constraint users_roastery_email unique (email, roastery_id)
);
create unique index users_active_email on users (email) where is_active;

create table sign_in_codes (
  email text primary key,
  code_hash text not null,
  attempt_count integer not null,
  expires_at timestamptz not null
);

create table sessions (
  id uuid primary key,
  roastery_id uuid not null,
  user_id uuid not null,
  expires_at timestamptz not null,
  foreign key (roastery_id, user_id) references users
);
create index on sessions (roastery_id, user_id);

create table session_tokens (
  token_hash text primary key,
  refresh_token_hash text not null unique,
  session_id uuid not null references sessions on delete cascade,
  generation integer not null,
  expires_at timestamptz not null,
  refresh_expires_at timestamptz not null
);
create index on session_tokens (session_id);

-- The layout that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
