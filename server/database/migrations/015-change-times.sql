-- A migration changes no reference, and "alter table" refuses deferred checks.
set constraints all immediate;

-- When each field of the record with the same id was last edited.
create table edit_times (
  roastery_id uuid not null references roasteries initially deferred,
  id uuid not null,
  seq bigint not null,
  times jsonb not null,
  primary key (roastery_id, id)
);
create index on edit_times (roastery_id, seq, id);

-- The time of the lot's latest adjustment or count.
alter table lots add stock_changed_at timestamptz;
update lots set stock_changed_at = greatest(
  (count_times ->> -1)::timestamptz,
  (
    select max(created_at) from adjustments
    where roastery_id = lots.roastery_id and lot_id = lots.id
  )
);

-- Each earlier setting as {timeZone, until}, oldest first.
alter table roasteries add past_time_zones jsonb not null default '[]';

alter table roasted_stock add number_key text;
update roasted_stock set number_key = number;
alter table roasted_stock alter number_key set not null;
create unique index on roasted_stock (roastery_id, number_key);
