set constraints all immediate;

alter table roasteries
  add billing jsonb,
  add bank_account text,
  add payment_note text,
  add payment_terms_days integer check (payment_terms_days >= 0),
  add account_code text,
  add invoicing_from date;

alter table customers
  add billing jsonb,
  add payment_terms_days integer check (payment_terms_days >= 0),
  add invoice_email text,
  add billing_cycle text check (billing_cycle in ('order', 'month')),
  add tax_exemption text check (tax_exemption in ('export', 'reverseCharge', 'resale')),
  add tax_exemption_note text;

alter table products
  add tax_rate_pct numeric check (tax_rate_pct between 0 and 100),
  add account_code text;

create table numberings (
  roastery_id uuid not null references roasteries initially deferred,
  id uuid not null check (id = roastery_id),
  seq bigint not null,
  invoices jsonb not null,
  credit_notes jsonb not null,
  restored_at timestamptz,
  is_locked boolean not null,
  primary key (roastery_id, id)
);

create table invoices (
  roastery_id uuid not null,
  id uuid not null,
  seq bigint not null,
  number text not null,
  date date not null,
  due_date date not null,
  customer_id uuid not null,
  currency text not null,
  decimal_places integer not null,
  seller jsonb not null,
  buyer jsonb not null,
  exemption jsonb,
  orders jsonb not null,
  taxes jsonb not null,
  net_total numeric(20, 2) not null check (net_total >= 0),
  tax_total numeric(20, 2) not null check (tax_total >= 0),
  gross_total numeric(20, 2) not null check (gross_total = net_total + tax_total),
  issued_at timestamptz not null,
  user_id uuid,
  -- The columns from here on are not part of the document, and can change.
  credited_lines jsonb not null,
  credited_taxes jsonb not null,
  credited_total numeric(20, 2) not null check (credited_total between 0 and gross_total),
  paid_total numeric(20, 2) not null,
  balance numeric(20, 2) not null check (balance = gross_total - credited_total - paid_total),
  mail jsonb,
  updated_at timestamptz not null,
  retention_key text collate "C" not null,
  primary key (roastery_id, id),
  unique (roastery_id, number),
  foreign key (roastery_id, customer_id) references customers initially deferred,
  foreign key (roastery_id, user_id) references users initially deferred
);
create index on invoices (roastery_id, seq, id);
create index on invoices (roastery_id, retention_key, id);
create index on invoices (roastery_id, customer_id);
create index on invoices (roastery_id, date);

create table invoice_lines (
  roastery_id uuid not null,
  invoice_id uuid not null,
  position integer not null,
  id uuid not null,
  order_id uuid not null,
  order_line_id uuid not null,
  product_id uuid not null,
  sku text not null,
  description text not null,
  unit text,
  qty integer not null check (qty > 0),
  unit_price numeric not null,
  discount_amount numeric(18, 2) not null,
  net_amount numeric(18, 2) not null check (net_amount >= 0),
  tax_rate_pct numeric,
  account_code text,
  primary key (roastery_id, invoice_id, position),
  foreign key (roastery_id, invoice_id) references invoices
);

create table credit_notes (
  roastery_id uuid not null,
  id uuid not null,
  seq bigint not null,
  number text not null,
  date date not null,
  invoice_id uuid not null,
  invoice_number text not null,
  invoice_date date not null,
  customer_id uuid not null,
  currency text not null,
  decimal_places integer not null,
  seller jsonb not null,
  buyer jsonb not null,
  exemption jsonb,
  orders jsonb not null,
  taxes jsonb not null,
  net_total numeric(20, 2) not null check (net_total >= 0),
  tax_total numeric(20, 2) not null check (tax_total >= 0),
  gross_total numeric(20, 2) not null check (gross_total = net_total + tax_total),
  note text,
  returns_to_shelf boolean not null,
  -- It makes way for a corrected invoice, so the sale itself stands.
  bills_again boolean not null,
  issued_at timestamptz not null,
  user_id uuid,
  mail jsonb,
  updated_at timestamptz not null,
  retention_key text collate "C" not null,
  primary key (roastery_id, id),
  unique (roastery_id, number),
  foreign key (roastery_id, invoice_id) references invoices initially deferred,
  foreign key (roastery_id, customer_id) references customers initially deferred,
  foreign key (roastery_id, user_id) references users initially deferred
);
create index on credit_notes (roastery_id, seq, id);
create index on credit_notes (roastery_id, retention_key, id);
create index on credit_notes (roastery_id, customer_id);
create index on credit_notes (roastery_id, invoice_id);
create index on credit_notes (roastery_id, date);

create table credit_note_lines (
  roastery_id uuid not null,
  credit_note_id uuid not null,
  position integer not null,
  line_id uuid not null,
  order_id uuid not null,
  order_line_id uuid not null,
  product_id uuid not null,
  sku text not null,
  description text not null,
  unit text,
  qty integer not null check (qty > 0),
  unit_price numeric not null,
  discount_amount numeric(18, 2) not null,
  net_amount numeric(18, 2) not null check (net_amount >= 0),
  tax_rate_pct numeric,
  account_code text,
  primary key (roastery_id, credit_note_id, position),
  foreign key (roastery_id, credit_note_id) references credit_notes
);
create index on credit_note_lines (roastery_id, order_id);

create table payments (
  roastery_id uuid not null,
  id uuid not null,
  seq bigint not null,
  date date not null,
  customer_id uuid not null,
  amount numeric(20, 2) not null,
  method text check (method in ('transfer', 'cash', 'card', 'other')),
  note text,
  reversed_at timestamptz,
  user_id uuid,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  retention_key text collate "C" not null,
  primary key (roastery_id, id),
  foreign key (roastery_id, customer_id) references customers initially deferred,
  foreign key (roastery_id, user_id) references users initially deferred
);
create index on payments (roastery_id, seq, id);
create index on payments (roastery_id, retention_key, id);
create index on payments (roastery_id, customer_id);

create table payment_allocations (
  roastery_id uuid not null,
  payment_id uuid not null,
  position integer not null,
  invoice_id uuid not null,
  amount numeric(20, 2) not null,
  primary key (roastery_id, payment_id, position),
  foreign key (roastery_id, payment_id) references payments,
  foreign key (roastery_id, invoice_id) references invoices initially deferred
);
create index on payment_allocations (roastery_id, invoice_id);

create table accounting_exports (
  roastery_id uuid not null references roasteries initially deferred,
  id uuid not null,
  seq bigint not null,
  format text not null,
  from_date date not null,
  to_date date not null,
  invoice_ids jsonb not null,
  credit_note_ids jsonb not null,
  tax_names jsonb not null,
  user_id uuid,
  created_at timestamptz not null,
  primary key (roastery_id, id)
);

-- Each has the id of the invoice or credit note that was exported.
create table export_marks (
  roastery_id uuid not null,
  id uuid not null,
  seq bigint not null,
  export_id uuid not null,
  primary key (roastery_id, id),
  foreign key (roastery_id, export_id) references accounting_exports initially deferred
);

alter table orders
  add invoice_id uuid,
  add foreign key (roastery_id, invoice_id) references invoices initially deferred;
create index on orders (roastery_id, shipped_at)
  where invoice_id is null and shipped_at is not null;
