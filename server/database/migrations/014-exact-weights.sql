-- A weight that is typed in pounds is stored exactly, so kg have no fixed scale.
alter table roasteries alter low_stock_kg type numeric;
alter table lots
  alter bag_weight_kg type numeric,
  alter opening_kg type numeric,
  alter on_hand_kg type numeric;
alter table adjustments alter delta_kg type numeric, alter counted_kg type numeric;
alter table products alter drum_load_kg type numeric;
alter table production_orders alter target_kg type numeric;
alter table production_inputs alter kg type numeric;
alter table roasted_stock
  alter green_kg type numeric,
  alter roasted_kg type numeric,
  alter count_delta_kg type numeric,
  alter written_off_kg type numeric,
  alter on_hand_kg type numeric;
alter table batch_inputs alter kg type numeric;
alter table batch_draws alter kg type numeric;
alter table batch_events alter green_kg type numeric, alter kg type numeric;
alter table order_allocations alter kg type numeric;
