create table cuppings (
  roastery_id uuid not null,
  id uuid not null,
  seq bigint not null,
  lot_id uuid not null,
  date date not null,
  cupper text not null,
  form text not null check (form in ('sca', 'cva', 'plain')),
  score numeric(5, 2) not null check (score between 0 and 100),
  fragrance numeric check (fragrance between 0 and 10),
  aroma numeric check (aroma between 0 and 10),
  flavor numeric check (flavor between 0 and 10),
  aftertaste numeric check (aftertaste between 0 and 10),
  acidity numeric check (acidity between 0 and 10),
  body numeric check (body between 0 and 10),
  mouthfeel numeric check (mouthfeel between 0 and 10),
  balance numeric check (balance between 0 and 10),
  uniformity numeric check (uniformity between 0 and 10),
  clean_cup numeric check (clean_cup between 0 and 10),
  sweetness numeric check (sweetness between 0 and 10),
  overall numeric check (overall between 0 and 10),
  tainted_cups integer check (tainted_cups between 0 and 5),
  faulty_cups integer check (faulty_cups between 0 and 5),
  non_uniform_cups integer check (non_uniform_cups between 0 and 5),
  defective_cups integer check (defective_cups between 0 and 5),
  notes text,
  is_archived boolean not null,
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
  water_activity numeric check (water_activity between 0 and 1),
  density_g_l numeric check (density_g_l > 0),
  screen_size text,
  defects integer check (defects >= 0),
  is_archived boolean not null,
  primary key (roastery_id, id),
  foreign key (roastery_id, lot_id) references lots initially deferred
);
create index on analyses (roastery_id, seq, id);
