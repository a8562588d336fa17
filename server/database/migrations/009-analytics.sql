-- Counters, so that no row stands for one request or one person.
create table analytics_counts (
  day date not null,
  event text not null,
  latitude numeric(3, 1) check (latitude between -90 and 90),
  longitude numeric(4, 1) check (longitude between -180 and 180),
  event_count bigint not null check (event_count > 0),
  check ((latitude is null) = (longitude is null))
);

create unique index analytics_counts_key on analytics_counts
  (day, event, coalesce(latitude, 'NaN'), coalesce(longitude, 'NaN'));
