set constraints all immediate;

alter table customers
  add round text,
  add stop_number integer check (stop_number > 0),
  add door_note text;

-- Each has a recipient and perhaps a signature, or the reason why it failed.
alter table orders add delivery_attempts jsonb not null default '[]';
