create table cuppings (
  roastery_id uuid not null,
  id uuid not null,
  seq bigint not null,
  lot_id uuid not null,
  date date not null,
  cupper text not null,
  score numeric(5, 2) not null check (score between 0 and 100),
  notes text,
  primary key (roastery_id, id),
  foreign key (roastery_id, lot_id) references lots initially deferred
);
create index on cuppings (roastery_id, seq, id);

create table analyses (
  roastery_id uuid not null,
  id uuid not null,
  seq bigint not null,
  lot_id uuid not null,
  date date not null,
  moisture_pct numeric check (moisture_pct between 0 and 100),
  density_g_l numeric check (density_g_l > 0),
  screen_size text,
  defects integer check (defects >= 0),
  primary key (roastery_id, id),
  foreign key (roastery_id, lot_id) references lots initially deferred
);
create index on analyses (roastery_id, seq, id);
