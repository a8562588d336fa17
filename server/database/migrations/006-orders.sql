create table orders (
  roastery_id uuid not null,
  id uuid not null,
  seq bigint not null,
  number text not null,
  code text not null,
  customer_id uuid not null,
  status text not null check (status in ('draft', 'confirmed', 'cancelled')),
  fulfillment text not null
    check (fulfillment in ('unfulfilled', 'picking', 'packed', 'shipped', 'delivered')),
  total numeric(18, 2) not null check (total >= 0),
  due_date date,
  note text,
  packed_at timestamptz,
  shipped_at timestamptz,
  replaces_order_id uuid,
  replaced_by_order_id uuid,
  version integer not null,
  created_by uuid,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  code_key text not null,
  number_key text not null,
  demand_key text,
  untraced_key text,
  retention_key text collate "C" not null,
  primary key (roastery_id, id),
  unique (roastery_id, code_key),
  unique (roastery_id, number_key),
  check (status <> 'draft' or fulfillment = 'unfulfilled'),
  check (replaced_by_order_id is null or status = 'cancelled'),
  foreign key (roastery_id, replaces_order_id) references orders initially deferred,
  foreign key (roastery_id, replaced_by_order_id) references orders initially deferred,
  foreign key (roastery_id, customer_id) references customers initially deferred,
  foreign key (roastery_id, created_by) references users initially deferred
);
create index on orders (roastery_id, seq, id);
create index on orders (roastery_id, retention_key, id);
create index on orders (roastery_id, customer_id, created_at, id);
create index on orders (roastery_id, demand_key) where demand_key is not null;
create index on orders (roastery_id, untraced_key) where untraced_key is not null;

create table order_lines (
  roastery_id uuid not null,
  order_id uuid not null,
  position integer not null,
  id uuid not null,
  product_id uuid not null,
  qty integer not null check (qty between 1 and 9999),
  unit_price numeric not null check (unit_price >= 0 and scale(unit_price) <= 4),
  grind text,
  line_total numeric(18, 2) not null check (line_total = round(qty * unit_price, 2)),
  primary key (roastery_id, order_id, position),
  foreign key (roastery_id, order_id) references orders on delete cascade,
  foreign key (roastery_id, product_id) references products initially deferred
);

create table order_events (
  roastery_id uuid not null,
  order_id uuid not null,
  position integer not null,
  event text not null,
  fulfillment text not null,
  user_id uuid,
  at timestamptz not null,
  client_id uuid,
  primary key (roastery_id, order_id, position),
  foreign key (roastery_id, order_id) references orders on delete cascade,
  foreign key (roastery_id, user_id) references users initially deferred
);
