set constraints all immediate;

-- Stored batches and allocations are the state before the first movement.
create table movements (
  roastery_id uuid not null references roasteries initially deferred,
  id uuid not null,
  seq bigint not null,
  -- Shared by a movement and those that supersede it.
  original_id uuid not null,
  is_superseded boolean not null,
  type text not null,
  at timestamptz not null,
  product_id uuid not null,
  shelf_ids jsonb not null,
  -- The order or batch that the command was about.
  owner_id uuid not null,
  batch_id uuid,
  order_id uuid,
  kg numeric,
  lines jsonb not null,
  statements jsonb not null,
  fresh_from date,
  note text,
  -- The balances and allocations that it replaced when it was last applied.
  undo jsonb,
  user_id uuid,
  client_id uuid not null,
  list_key text collate "C",
  primary key (roastery_id, id),
  foreign key (roastery_id, product_id) references products initially deferred,
  foreign key (roastery_id, batch_id) references roasted_stock initially deferred,
  foreign key (roastery_id, order_id) references orders initially deferred
);
create index on movements (roastery_id, list_key) where list_key is not null;
create index on movements (roastery_id, owner_id);
create index on movements (roastery_id, batch_id) where batch_id is not null;
create index on movements (roastery_id, order_id) where order_id is not null;

alter table roasted_stock
  drop emptied_on,
  drop stock_key,
  drop count_delta_kg,
  drop written_off_kg,
  add stocked_at timestamptz,
  -- The bounds of a roasted_at that is assumed.
  add roasted_after timestamptz,
  add roasted_before timestamptz,
  add first_stated_at timestamptz,
  add counted_at timestamptz,
  add emptied_at timestamptz,
  add difference_kg numeric not null default 0.000 check (difference_kg >= 0),
  -- The {kg, note, userId, at} of what came back from orders.
  add returns jsonb not null default '[]',
  -- The {batchId, from, to} of its own holds and of its parts'.
  add holds jsonb not null default '[]',
  add is_held boolean not null default false,
  add is_rejected boolean not null default false,
  add stock_key text collate "C";

update roasted_stock batch set
  stocked_at = coalesce(roasted_at, (
    select at from batch_events
    where roastery_id = batch.roastery_id and batch_id = batch.id and position = 0
  )),
  counted_at = (
    select max(at) from batch_events
    where roastery_id = batch.roastery_id and batch_id = batch.id and event = 'counted'
  ),
  emptied_at = case when on_hand_kg = 0 then greatest(
    (
      select max(packed_at) from batch_draws
      where roastery_id = batch.roastery_id and batch_id = batch.id
    ),
    (
      select max(at) from batch_events
      where roastery_id = batch.roastery_id and batch_id = batch.id
        and event in ('counted', 'writtenOff')
    )
  ) end;
update roasted_stock
set stock_key = concat_ws(
  ' ', product_id, to_char(roast_date, 'YYYY-MM-DD'),
  to_char(stocked_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), id
)
where on_hand_kg > 0;
alter table roasted_stock alter stocked_at set not null;
create index on roasted_stock (roastery_id, stock_key) where stock_key is not null;
create index on roasted_stock (roastery_id, product_id, roast_date);

-- A weighing that a phone still has queued must allow for what moved after it.
-- The stored balances include these movements, and so supersede them.
insert into movements (
  roastery_id, id, seq, original_id, is_superseded, type, at, product_id,
  shelf_ids, owner_id, batch_id, kg, lines, statements, client_id
)
select batch.roastery_id, change.id, batch.seq, change.id, true, 'migrated', change.at,
  product_id, jsonb_build_array(product_id), batch.id, batch.id, change.kg, '[]', '[]', change.id
from roasted_stock batch
join (
  select gen_random_uuid() as id, * from (
    select roastery_id, batch_id, packed_at as at, -kg as kg from batch_draws
    union all
    select roastery_id, batch_id, coalesce(packed_at, at), -kg from batch_events
    where event in ('writtenOff', 'returned')
    union all
    select roastery_id, batch_id, at, kg from batch_events where event = 'returned'
  ) changes
) change on change.roastery_id = batch.roastery_id and change.batch_id = batch.id
where change.at > coalesce(batch.counted_at, '-infinity');

-- order_allocations has the same weights.
drop table batch_draws;

alter table batch_events
  drop constraint batch_events_event_check,
  add movement_id uuid,
  -- The weight that was first entered, once it has been corrected.
  add original_kg numeric,
  add is_removed boolean not null default false;

alter table order_allocations add is_stated boolean not null default false;
create index on order_allocations (roastery_id, batch_id) where batch_id is not null;

alter table orders
  drop untraced_key,
  add accepted_untraced_kg numeric not null default 0.000;
create index on orders (roastery_id, packed_at) where packed_at is not null;

alter table products
  add min_load_kg numeric check (min_load_kg > 0),
  add uses_full_loads boolean not null default false;

-- One row for each product that has had roasted stock or been packed.
create table shelves (
  roastery_id uuid not null,
  id uuid not null,
  seq bigint not null,
  latest_at timestamptz not null,
  recent_roasts jsonb not null,
  primary key (roastery_id, id),
  foreign key (roastery_id, id) references products initially deferred
);
create index on shelves (roastery_id, seq, id);

insert into shelves (roastery_id, id, seq, latest_at, recent_roasts)
select roastery_id, product_id, max(seq), max(stocked_at), coalesce(
  jsonb_agg(
    jsonb_build_object(
      'batchId', id,
      'roastedAt', to_char(roasted_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
      'lossPct', trim_scale(round((green_kg - roasted_kg) * 100 / green_kg, 1))::text
    )
    order by roasted_at
  ) filter (where green_kg is not null and recency <= 5),
  '[]'
)
from (
  select *, row_number() over (
    partition by roastery_id, product_id order by green_kg is null, roasted_at desc
  ) as recency
  from roasted_stock
) batch
group by roastery_id, product_id;
