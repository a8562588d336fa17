-- The choices that a roastery made about files with one set of headers.
create table import_layouts (
  roastery_id uuid not null references roasteries,
  kind text not null,
  layout_key text not null,
  choices json not null,
  primary key (roastery_id, kind, layout_key)
);

create table imports (
  roastery_id uuid not null references roasteries,
  id uuid not null,
  seq bigint not null,
  kind text not null,
  file_name text,
  user_id uuid,
  added_count integer not null,
  changed_count integer not null,
  -- What an undo needs, and null once nothing is left to undo.
  journal text,
  created_at timestamptz not null default now(),
  primary key (roastery_id, id)
);
create index on imports (roastery_id, seq);

-- Without these, deleting an order scans every order for references to it.
create index on orders (roastery_id, replaces_order_id) where replaces_order_id is not null;
create index on orders (roastery_id, replaced_by_order_id) where replaced_by_order_id is not null;
