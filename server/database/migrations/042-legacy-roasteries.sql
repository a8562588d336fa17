-- The roasteries that release 1.0.0 served. Its app does not say which schema
-- it knows, so their clients get that release's records unless they name one.
create table legacy_roasteries (
  roastery_id uuid primary key references roasteries
);
insert into legacy_roasteries select id from roasteries;
