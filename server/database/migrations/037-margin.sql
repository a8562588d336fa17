create index on movements (roastery_id, at) where type = 'count';
create index on batch_events (roastery_id, at) where event in ('writtenOff', 'bagsWrittenOff');
-- Margin also reads the orders that were cancelled after they shipped.
create index on orders (roastery_id, shipped_at) where shipped_at is not null;
