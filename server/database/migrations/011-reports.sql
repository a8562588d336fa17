create index on orders (roastery_id, shipped_at) include (id, customer_id, total)
  where status = 'confirmed' and shipped_at is not null;
create index on adjustments (roastery_id, created_at);
create index on roasted_stock (roastery_id, roast_date) where green_kg is not null;
create index on roasted_stock (roastery_id, roasted_at) where green_kg is not null;
