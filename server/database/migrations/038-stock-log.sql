-- A count or a priced receipt reads only the months of a lot's log that follow it.
set constraints all immediate;

alter table adjustments add lot_month_key text;
update adjustments
set lot_month_key = lot_id || to_char(created_at at time zone 'UTC', ' YYYY-MM');
alter table adjustments alter lot_month_key set not null;
create index on adjustments (roastery_id, lot_month_key);
