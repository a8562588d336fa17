create table products (
  roastery_id uuid not null references roasteries initially deferred,
  id uuid not null,
  seq bigint not null,
  name text not null,
  sku text not null,
  unit_price numeric not null check (unit_price >= 0 and scale(unit_price) <= 4),
  unit text not null check (unit ~ '^(kg|lb|bag[0-9.]+(g|kg|oz|lb))$'),
  is_coffee boolean not null,
  coffee_id uuid check (coffee_id <> id),
  roast_loss_pct numeric check (roast_loss_pct >= 0 and roast_loss_pct < 100),
  drum_load_kg numeric(15, 3) check (drum_load_kg > 0),
  is_archived boolean not null,
  sku_key text not null,
  primary key (roastery_id, id),
  unique (roastery_id, sku_key) initially deferred,
  foreign key (roastery_id, coffee_id) references products initially deferred
);
create index on products (roastery_id, seq, id);
create index on products (roastery_id, coffee_id) where coffee_id is not null;

create table recipe_components (
  roastery_id uuid not null,
  product_id uuid not null,
  position integer not null,
  lot_id uuid not null,
  parts numeric not null check (parts > 0),
  primary key (roastery_id, product_id, position),
  foreign key (roastery_id, product_id) references products on delete cascade,
  foreign key (roastery_id, lot_id) references lots initially deferred
);

create table customer_prices (
  roastery_id uuid not null,
  id uuid not null,
  seq bigint not null,
  customer_id uuid not null,
  product_id uuid not null,
  unit_price numeric not null check (unit_price >= 0 and scale(unit_price) <= 4),
  pair_key text not null,
  primary key (roastery_id, id),
  unique (roastery_id, pair_key),
  foreign key (roastery_id, customer_id) references customers initially deferred,
  foreign key (roastery_id, product_id) references products initially deferred
);
create index on customer_prices (roastery_id, seq, id);
