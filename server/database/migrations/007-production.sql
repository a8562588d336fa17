create table production_orders (
  roastery_id uuid not null,
  id uuid not null,
  seq bigint not null,
  product_id uuid not null,
  lot_id uuid,
  target_kg numeric(15, 3) not null check (target_kg > 0),
  roast_date date not null,
  state text not null check (state in ('planned', 'roasting', 'done')),
  retention_key text collate "C" not null,
  primary key (roastery_id, id),
  foreign key (roastery_id, product_id) references products initially deferred,
  foreign key (roastery_id, lot_id) references lots initially deferred
);
create index on production_orders (roastery_id, seq, id);
create index on production_orders (roastery_id, retention_key, id);

create table roasted_stock (
  roastery_id uuid not null,
  id uuid not null,
  seq bigint not null,
  product_id uuid not null,
  roast_date date not null,
  on_hand_kg numeric(15, 3) not null check (on_hand_kg >= 0),
  retention_key text collate "C" not null,
  primary key (roastery_id, id),
  foreign key (roastery_id, product_id) references products initially deferred
);
create index on roasted_stock (roastery_id, seq, id);
create index on roasted_stock (roastery_id, retention_key, id);
