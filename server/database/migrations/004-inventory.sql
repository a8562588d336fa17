create table lots (
  roastery_id uuid not null references roasteries initially deferred,
  id uuid not null,
  seq bigint not null,
  code text not null,
  origin text not null,
  producer text,
  process text,
  variety text,
  ico_mark text,
  arrived_at date not null,
  bag_weight_kg numeric(15, 3) check (bag_weight_kg > 0),
  cost_per_kg numeric check (cost_per_kg >= 0),
  opening_kg numeric(15, 3) not null check (opening_kg >= 0),
  on_hand_kg numeric(15, 3) not null check (on_hand_kg >= 0),
  -- The timestamp of every stock count, in ascending order.
  count_times jsonb not null,
  is_archived boolean not null,
  version integer not null,
  code_key text not null,
  primary key (roastery_id, id),
  unique (roastery_id, code_key) initially deferred
);
create index on lots (roastery_id, seq, id);

create table adjustments (
  roastery_id uuid not null,
  id uuid not null,
  seq bigint not null,
  lot_id uuid not null,
  delta_kg numeric(15, 3) not null check (delta_kg <> 0),
  reason text not null
    check (reason in ('receipt', 'loss', 'sample', 'correction', 'roast')),
  note text,
  -- Set on the correction that a stock count logs.
  counted_kg numeric(15, 3) check (counted_kg >= 0),
  -- Set on the correction that cancels an adjustment dated before a count.
  offset_of_id uuid,
  user_id uuid,
  created_at timestamptz not null,
  client_id uuid not null,
  retention_key text collate "C" not null,
  primary key (roastery_id, id),
  foreign key (roastery_id, lot_id) references lots initially deferred,
  foreign key (roastery_id, user_id) references users initially deferred
);
create index on adjustments (roastery_id, seq, id);
create index on adjustments (roastery_id, retention_key, id);
create index on adjustments (roastery_id, lot_id, created_at, id);
