-- A merged customer stays, so that its code and id still lead to the kept one.
alter table customers
  add column merged_into_id uuid,
  add check (merged_into_id is null or (is_archived and merged_into_id <> id)),
  add foreign key (roastery_id, merged_into_id) references customers initially deferred;
create index on customers (roastery_id, merged_into_id) where merged_into_id is not null;

create index on interactions (roastery_id, customer_id);
create index on customer_prices (roastery_id, customer_id);
