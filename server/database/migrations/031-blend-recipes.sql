set constraints all immediate;

alter table products add blend_key text;
create index on products (roastery_id, blend_key) where blend_key is not null;

create table blend_components (
  roastery_id uuid not null,
  product_id uuid not null,
  position integer not null,
  coffee_id uuid not null check (coffee_id <> product_id),
  parts numeric not null check (parts > 0),
  primary key (roastery_id, product_id, position),
  foreign key (roastery_id, product_id) references products on delete cascade,
  foreign key (roastery_id, coffee_id) references products initially deferred
);
create index on blend_components (roastery_id, coffee_id);
