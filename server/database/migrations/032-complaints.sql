set constraints all immediate;

-- An interaction with a batch is a complaint about that batch.
alter table interactions
  add batch_id uuid,
  add foreign key (roastery_id, batch_id) references roasted_stock initially deferred;
create index on interactions (roastery_id, batch_id) where batch_id is not null;
