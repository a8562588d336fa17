set constraints all immediate;

alter table products
  add ean text check (ean ~ '^([0-9]{8}|[0-9]{12,13})$'),
  add min_bag_count integer check (min_bag_count >= 0),
  add shelf_life_days integer check (shelf_life_days > 0),
  add ean_key text,
  add minimum_key text,
  add unique (roastery_id, ean_key) initially deferred;
create index on products (roastery_id, minimum_key) where minimum_key is not null;
