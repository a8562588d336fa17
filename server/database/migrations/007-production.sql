create table production_orders (
  roastery_id uuid not null,
  id uuid not null,
  seq bigint not null,
  product_id uuid not null,
  lot_id uuid,
  target_kg numeric(15, 3) not null check (target_kg > 0),
  roast_date date not null,
  state text not null check (state in ('planned', 'roasting', 'done')),
  batch_id uuid,
  active_key uuid,
  retention_key text collate "C" not null,
  primary key (roastery_id, id),
  foreign key (roastery_id, product_id) references products initially deferred,
  foreign key (roastery_id, lot_id) references lots initially deferred
);
create index on production_orders (roastery_id, seq, id);
create index on production_orders (roastery_id, retention_key, id);
create index on production_orders (roastery_id, active_key) where active_key is not null;

create table production_inputs (
  roastery_id uuid not null,
  production_order_id uuid not null,
  position integer not null,
  lot_id uuid not null,
  kg numeric(15, 3) not null check (kg > 0),
  primary key (roastery_id, production_order_id, position),
  foreign key (roastery_id, production_order_id) references production_orders on delete cascade,
  foreign key (roastery_id, lot_id) references lots initially deferred
);

create table roasted_stock (
  roastery_id uuid not null,
  id uuid not null,
  seq bigint not null,
  number text not null,
  product_id uuid not null,
  roast_date date not null,
  -- roasted_at and green_kg are null for an opening batch.
  roasted_at timestamptz,
  green_kg numeric(15, 3) check (green_kg >= roasted_kg),
  roasted_kg numeric(15, 3) not null check (roasted_kg > 0),
  expected_loss_pct numeric,
  count_delta_kg numeric(15, 3) not null,
  written_off_kg numeric(15, 3) not null check (written_off_kg >= 0),
  on_hand_kg numeric(15, 3) not null check (on_hand_kg >= 0),
  -- The UTC date of the count that left the batch empty.
  emptied_on date,
  stock_key uuid,
  retention_key text collate "C" not null,
  primary key (roastery_id, id),
  foreign key (roastery_id, product_id) references products initially deferred
);
create index on roasted_stock (roastery_id, seq, id);
create index on roasted_stock (roastery_id, retention_key, id);
create index on roasted_stock (roastery_id, stock_key) where stock_key is not null;
create index on roasted_stock (roastery_id, emptied_on) where emptied_on is not null;

alter table production_orders
  add foreign key (roastery_id, batch_id) references roasted_stock initially deferred;

create table batch_inputs (
  roastery_id uuid not null,
  batch_id uuid not null,
  position integer not null,
  lot_id uuid not null,
  kg numeric(15, 3) not null check (kg > 0),
  primary key (roastery_id, batch_id, position),
  foreign key (roastery_id, batch_id) references roasted_stock on delete cascade,
  foreign key (roastery_id, lot_id) references lots initially deferred
);
create index on batch_inputs (roastery_id, lot_id);

-- The batch's side of order_allocations: a device can hold a batch without its orders.
create table batch_draws (
  roastery_id uuid not null,
  batch_id uuid not null,
  position integer not null,
  order_id uuid not null,
  kg numeric(15, 3) not null check (kg > 0),
  packed_at timestamptz not null,
  primary key (roastery_id, batch_id, position),
  foreign key (roastery_id, batch_id) references roasted_stock on delete cascade,
  foreign key (roastery_id, order_id) references orders initially deferred
);

create table batch_events (
  roastery_id uuid not null,
  batch_id uuid not null,
  position integer not null,
  event text not null
    check (event in ('roasted', 'opened', 'corrected', 'counted', 'writtenOff', 'returned')),
  -- When the weight that a cancelled order returned had left the shelf.
  packed_at timestamptz,
  green_kg numeric(15, 3),
  kg numeric(15, 3) not null,
  note text,
  user_id uuid,
  at timestamptz not null,
  primary key (roastery_id, batch_id, position),
  foreign key (roastery_id, batch_id) references roasted_stock on delete cascade,
  foreign key (roastery_id, user_id) references users initially deferred
);

create table order_allocations (
  roastery_id uuid not null,
  order_id uuid not null,
  position integer not null,
  line_id uuid not null,
  product_id uuid not null,
  -- Null for untraced weight.
  batch_id uuid,
  kg numeric(15, 3) not null check (kg > 0),
  primary key (roastery_id, order_id, position),
  foreign key (roastery_id, order_id) references orders on delete cascade,
  foreign key (roastery_id, product_id) references products initially deferred,
  foreign key (roastery_id, batch_id) references roasted_stock initially deferred
);
