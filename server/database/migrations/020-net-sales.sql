drop index orders_roastery_id_shipped_at_id_customer_id_total_idx;
create index on orders (roastery_id, shipped_at) include (id, customer_id, net_total)
  where status = 'confirmed' and shipped_at is not null;
