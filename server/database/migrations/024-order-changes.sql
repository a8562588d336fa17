set constraints all immediate;

alter table orders
  add po_number text,
  -- 1, or the suffix of a changed order's number.
  add revision integer not null default 1 check (revision >= 1),
  -- Both are empty unless the order was packed short.
  add short_lines jsonb not null default '[]',
  add sent_lines jsonb not null default '[]',
  add follows_order_id uuid,
  add follow_up_order_id uuid,
  add foreign key (roastery_id, follows_order_id) references orders initially deferred,
  add foreign key (roastery_id, follow_up_order_id) references orders initially deferred,
  -- A substitute can cost more than the line that it replaces.
  drop constraint orders_check2,
  add check (net_total >= 0 and (net_total <= total or sent_lines <> '[]'));
create index on orders (roastery_id, follows_order_id) where follows_order_id is not null;
create index on orders (roastery_id, follow_up_order_id) where follow_up_order_id is not null;

alter table order_lines
  add mark text check (mark in ('sample', 'once', 'deliveryCharge'));

-- Null, or {productId, minimumTotal}.
alter table roasteries add delivery_charge jsonb;
