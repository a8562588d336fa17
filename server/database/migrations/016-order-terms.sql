set constraints all immediate;

alter table orders
  add net_total numeric(18, 2) check (net_total between 0 and total),
  add ship_to_name text,
  add ship_to_address text,
  add is_paid boolean not null default false,
  -- The versions that last edited any field, and the customer or the lines.
  add edited_version integer,
  add lines_version integer;
update orders set net_total = total, edited_version = version, lines_version = version;
alter table orders
  alter net_total set not null,
  alter edited_version set not null,
  alter lines_version set not null;

alter table order_lines
  add discount_amount numeric(18, 2) not null default 0
    check (discount_amount between 0 and line_total),
  -- The coffee in one unit when the line was saved or packed. Null if it is not coffee.
  add unit_kg numeric check (unit_kg > 0);

update order_lines line
set unit_kg = round(product.unit_kg, greatest(3, min_scale(product.unit_kg)))
from (
  select roastery_id, id,
    coalesce(substring(unit from '[0-9.]+')::numeric, 1) * case
      when unit like '%kg' then 1
      when unit like '%lb' then 0.45359237
      when unit like '%oz' then 0.028349523125
      else 0.001
    end as unit_kg
  from products where is_coffee
) product
where product.roastery_id = line.roastery_id and product.id = line.product_id;
