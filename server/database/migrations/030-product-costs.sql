set constraints all immediate;

alter table products
  add packaging_cost numeric check (packaging_cost >= 0),
  add purchase_cost numeric check (purchase_cost >= 0),
  -- Each earlier cost as {field, amount, until}, oldest first.
  add past_costs jsonb not null default '[]';

alter table recipe_components
  add next_lot_id uuid check (next_lot_id <> lot_id),
  add foreign key (roastery_id, next_lot_id) references lots initially deferred;
