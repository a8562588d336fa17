set constraints all immediate;

-- cost_per_kg becomes the moving average that these two columns give.
alter table lots
  add opening_cost_per_kg numeric check (opening_cost_per_kg >= 0),
  -- Priced receipts and revaluations, oldest first. See domain/costing/lotCost.js.
  add cost_events jsonb not null default '[]',
  -- Each correction of a price as {eventId, previousCostPerKg, userId, at}.
  add cost_corrections jsonb not null default '[]';
update lots set opening_cost_per_kg = cost_per_kg;

alter table adjustments
  add cost_per_kg numeric check (cost_per_kg >= 0),
  add freight numeric(18, 2) check (freight >= 0),
  -- Set on the row that corrects the weight of an earlier receipt.
  add corrects_id uuid;
