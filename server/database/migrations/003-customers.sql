create table customers (
  roastery_id uuid not null references roasteries initially deferred,
  id uuid not null,
  seq bigint not null,
  name text not null,
  code text not null,
  email text,
  phone text,
  address text,
  is_archived boolean not null,
  updated_at timestamptz not null,
  code_key text not null,
  primary key (roastery_id, id),
  unique (roastery_id, code_key) initially deferred
);
create index on customers (roastery_id, seq, id);

create table interactions (
  roastery_id uuid not null,
  id uuid not null,
  seq bigint not null,
  customer_id uuid not null,
  user_id uuid,
  type text not null check (type in ('call', 'email', 'visit', 'note')),
  note text not null check (char_length(note) <= 2000),
  occurred_at timestamptz not null,
  created_at timestamptz not null,
  primary key (roastery_id, id),
  foreign key (roastery_id, customer_id) references customers initially deferred,
  foreign key (roastery_id, user_id) references users initially deferred
);
create index on interactions (roastery_id, seq, id);
