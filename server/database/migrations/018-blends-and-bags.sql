-- A bag is {productId, grind, unitKg}.
alter table roasted_stock
  -- Bags with a qty each. on_hand_kg includes them.
  add bags jsonb not null default '[]',
  add bagged_key uuid;
create index on roasted_stock (roastery_id, bagged_key) where bagged_key is not null;

create table batch_parts (
  roastery_id uuid not null,
  blend_id uuid not null,
  position integer not null,
  batch_id uuid not null,
  kg numeric not null check (kg > 0),
  primary key (roastery_id, blend_id, position),
  foreign key (roastery_id, blend_id) references roasted_stock on delete cascade,
  foreign key (roastery_id, batch_id) references roasted_stock initially deferred
);
create index on batch_parts (roastery_id, batch_id);

alter table batch_events add bag jsonb;

-- The bag and qty of the part of kg that was taken ready bagged.
alter table order_allocations add bags jsonb;

alter table movements add bag jsonb;
