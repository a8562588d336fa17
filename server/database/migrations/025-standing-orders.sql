create table standing_orders (
  roastery_id uuid not null,
  id uuid not null,
  seq bigint not null,
  customer_id uuid not null,
  -- 1 is Monday.
  weekdays integer[] not null
    check (cardinality(weekdays) > 0 and weekdays <@ '{1,2,3,4,5,6,7}'),
  interval_weeks integer not null check (interval_weeks > 0),
  start_date date not null,
  pauses jsonb not null,
  po_number text,
  note text,
  is_archived boolean not null,
  -- The day on which the schedule last changed.
  scheduled_on date not null,
  -- By due date: its order, who skipped it, and its typed quantities.
  days jsonb not null,
  primary key (roastery_id, id),
  foreign key (roastery_id, customer_id) references customers initially deferred
);
create index on standing_orders (roastery_id, seq, id);
create index on standing_orders (roastery_id, customer_id);

create table standing_order_lines (
  roastery_id uuid not null,
  standing_order_id uuid not null,
  position integer not null,
  product_id uuid not null,
  qty integer not null check (qty between 1 and 9999),
  grind text,
  primary key (roastery_id, standing_order_id, position),
  foreign key (roastery_id, standing_order_id) references standing_orders on delete cascade,
  foreign key (roastery_id, product_id) references products initially deferred
);
