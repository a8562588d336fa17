-- Every writer locks its roastery's row, so seq order is commit order.
create table change_counters (
  roastery_id uuid primary key references roasteries initially deferred,
  seq bigint not null,
  commit_id uuid not null,
  numbers jsonb not null default '{}'
);

-- A cursor names a commit by seq and by its random id. After a restore from a
-- backup the same seq can be reached again, but never with the same id.
create table commits (
  roastery_id uuid not null references roasteries initially deferred,
  seq bigint not null,
  id uuid not null,
  kinds text[] not null,
  primary key (roastery_id, seq)
);

create table receipts (
  roastery_id uuid not null references roasteries initially deferred,
  client_id uuid not null,
  user_id uuid,
  seq bigint, -- null for a refusal
  status smallint not null,
  body json not null,
  created_at timestamptz not null default now(),
  primary key (roastery_id, client_id)
);
create index on receipts (roastery_id, seq);
create index on receipts (user_id, created_at);

create table tombstones (
  roastery_id uuid not null references roasteries initially deferred,
  seq bigint not null,
  kind text not null,
  id uuid not null,
  primary key (roastery_id, seq, kind, id)
);
