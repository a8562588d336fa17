alter table production_orders add started_at timestamptz;

-- A voided batch keeps its number and history, and has no weight.
alter table roasted_stock
  drop constraint roasted_stock_roasted_kg_check,
  add check (roasted_kg >= 0);

alter table batch_events
  drop constraint batch_events_event_check,
  add check (
    event in ('roasted', 'opened', 'corrected', 'counted', 'writtenOff', 'returned', 'voided')
  );
