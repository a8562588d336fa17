create table products (
  roastery_id uuid not null references roasteries initially deferred,
  id uuid not null,
  seq bigint not null,
  name text not null,
  sku text not null,
  unit_price numeric not null check (unit_price >= 0 and scale(unit_price) <= 4),
  unit text not null check (unit ~ '^(kg|bag[0-9.]+(g|kg|oz|lb))$'),
  is_archived boolean not null,
  sku_key text not null,
  primary key (roastery_id, id),
  unique (roastery_id, sku_key) initially deferred
);
create index on products (roastery_id, seq, id);
