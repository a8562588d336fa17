create table suppliers (
  roastery_id uuid not null references roasteries initially deferred,
  id uuid not null,
  seq bigint not null,
  name text not null,
  email text,
  phone text,
  -- From calling off to the delivery.
  lead_time_days integer check (lead_time_days >= 0),
  is_archived boolean not null,
  name_key text not null,
  primary key (roastery_id, id),
  unique (roastery_id, name_key) initially deferred
);
create index on suppliers (roastery_id, seq, id);

create table contracts (
  roastery_id uuid not null,
  id uuid not null,
  seq bigint not null,
  code text not null,
  supplier_id uuid not null,
  coffee text not null,
  -- The lot that deliveries go into. Null until one is chosen or the first arrives.
  lot_id uuid,
  bag_count integer not null check (bag_count > 0),
  -- The bags that were drawn before the contract was entered.
  drawn_bag_count integer not null check (drawn_bag_count between 0 and bag_count),
  bag_weight_kg numeric not null check (bag_weight_kg > 0),
  -- Null while the price is not fixed.
  cost_per_kg numeric check (cost_per_kg >= 0),
  price_basis text not null check (price_basis in ('kg', 'lb', 'bag')),
  available_from date,
  draw_by date,
  note text,
  is_archived boolean not null,
  code_key text not null,
  primary key (roastery_id, id),
  unique (roastery_id, code_key) initially deferred,
  foreign key (roastery_id, supplier_id) references suppliers initially deferred,
  foreign key (roastery_id, lot_id) references lots initially deferred
);
create index on contracts (roastery_id, seq, id);
create index on contracts (roastery_id, lot_id) where lot_id is not null;

create table call_offs (
  roastery_id uuid not null,
  id uuid not null,
  seq bigint not null,
  contract_id uuid not null,
  bag_count integer not null check (bag_count > 0),
  state text not null check (state in ('expected', 'received', 'cancelled')),
  expected_date date,
  -- The lot and the adjustment of a received delivery.
  lot_id uuid,
  receipt_id uuid,
  user_id uuid,
  created_at timestamptz not null,
  primary key (roastery_id, id),
  check ((state = 'received') = (receipt_id is not null)),
  foreign key (roastery_id, contract_id) references contracts initially deferred,
  foreign key (roastery_id, lot_id) references lots initially deferred,
  foreign key (roastery_id, receipt_id) references adjustments initially deferred,
  foreign key (roastery_id, user_id) references users initially deferred
);
create index on call_offs (roastery_id, seq, id);
create index on call_offs (roastery_id, contract_id);
