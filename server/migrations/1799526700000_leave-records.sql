-- Up Migration

-- Clients choose record ids, so each primary key is scoped by user.

CREATE TABLE rule_sets (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  employment_id uuid NOT NULL,
  effective_from date NOT NULL,
  hire_date date NOT NULL,
  daily_hours numeric NOT NULL CHECK (daily_hours BETWEEN 0.5 AND 12),
  round_up_daily_hours boolean NOT NULL,
  workdays smallint[] NOT NULL,
  works_public_holidays boolean NOT NULL,
  closure_dates text[] NOT NULL,
  grant_scheme text NOT NULL CHECK (grant_scheme IN ('statutory', 'custom')),
  custom_grants jsonb NOT NULL,
  common_grant_date text,
  expires_on_common_date boolean NOT NULL,
  expiry_years smallint NOT NULL CHECK (expiry_years BETWEEN 1 AND 10),
  hourly_cap_days smallint CHECK (hourly_cap_days BETWEEN 0 AND 5),
  mandatory_leave_days smallint NOT NULL,
  opening_balance_days numeric NOT NULL CHECK (opening_balance_days BETWEEN 0 AND 365),
  opening_balance_hours numeric NOT NULL CHECK (opening_balance_hours >= 0),
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, effective_from),
  CHECK (effective_from >= hire_date)
);

CREATE TABLE entries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  date date NOT NULL,
  type text NOT NULL
    CHECK (type IN ('paid', 'planned', 'special', 'absence', 'other', 'holiday_work', 'comp_off')),
  unit text NOT NULL CHECK (unit IN ('full', 'am', 'pm', 'hours')),
  hours smallint CHECK (hours BETWEEN 1 AND 8),
  start_time text,
  gcal_event_id text,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  CHECK ((unit = 'hours') = (hours IS NOT NULL)),
  CHECK ((unit = 'hours') = (start_time IS NOT NULL))
);
-- A date holds one entry, or one AM and one PM: full and hourly entries fall in both indexes.
CREATE UNIQUE INDEX entries_morning_index ON entries (user_id, date) WHERE unit <> 'pm';
CREATE UNIQUE INDEX entries_afternoon_index ON entries (user_id, date) WHERE unit <> 'am';

-- An override takes the date of the grant that it replaces, so `date` is not unique here.
CREATE TABLE manual_grants (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  date date NOT NULL,
  days numeric NOT NULL CHECK (days BETWEEN 0 AND 365),
  note text,
  replaces_grant_id text,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE notes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  date date NOT NULL,
  text text NOT NULL,
  color text NOT NULL
    CHECK (color IN ('red', 'orange', 'yellow', 'green', 'blue', 'purple', 'pink', 'gray')),
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, date)
);

-- Down Migration

DROP TABLE notes, manual_grants, entries, rule_sets;
