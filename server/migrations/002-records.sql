-- A body is the record as JSON, whose escapes keep any text exact. The columns after it are read from it.

CREATE TABLE projects (
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id         TEXT NOT NULL,
  rev        INTEGER NOT NULL,
  body       TEXT NOT NULL,
  updated_at INTEGER AS (body ->> 'updatedAt'),
  deleted    INTEGER AS (body ->> 'deleted'),
  PRIMARY KEY (account_id, id),
  UNIQUE (account_id, rev)
) STRICT;

CREATE TABLE counters (
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id         TEXT NOT NULL,
  rev        INTEGER NOT NULL,
  body       TEXT NOT NULL,
  project_id TEXT AS (body ->> 'projectId'),
  updated_at INTEGER AS (body ->> 'updatedAt'),
  deleted    INTEGER AS (body ->> 'deleted'),
  PRIMARY KEY (account_id, id),
  UNIQUE (account_id, rev)
) STRICT;

CREATE TABLE tallies (
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id         TEXT NOT NULL,
  rev        INTEGER NOT NULL,
  body       TEXT NOT NULL,
  updated_at INTEGER AS (body ->> 'updatedAt'),
  deleted    INTEGER AS (body ->> 'deleted'),
  PRIMARY KEY (account_id, id),
  UNIQUE (account_id, rev)
) STRICT;

CREATE TABLE steps (
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id         TEXT NOT NULL,
  rev        INTEGER NOT NULL,
  body       TEXT NOT NULL,
  project_id TEXT AS (body ->> 'projectId'),
  updated_at INTEGER AS (body ->> 'updatedAt'),
  deleted    INTEGER AS (body ->> 'deleted'),
  PRIMARY KEY (account_id, id),
  UNIQUE (account_id, rev)
) STRICT;

CREATE TABLE markers (
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id         TEXT NOT NULL,
  rev        INTEGER NOT NULL,
  body       TEXT NOT NULL,
  project_id TEXT AS (body ->> 'projectId'),
  updated_at INTEGER AS (body ->> 'updatedAt'),
  deleted    INTEGER AS (body ->> 'deleted'),
  PRIMARY KEY (account_id, id),
  UNIQUE (account_id, rev)
) STRICT;

CREATE TABLE events (
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id         TEXT NOT NULL,
  rev        INTEGER NOT NULL,
  body       TEXT NOT NULL,
  project_id TEXT AS (body ->> 'projectId'),
  updated_at INTEGER AS (body ->> 'at'),
  deleted    INTEGER AS (body ->> 'deleted'),
  PRIMARY KEY (account_id, id),
  UNIQUE (account_id, rev)
) STRICT;

CREATE TABLE conflicts (
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id         TEXT NOT NULL,
  rev        INTEGER NOT NULL,
  body       TEXT NOT NULL,
  project_id TEXT AS (body ->> 'projectId'),
  updated_at INTEGER AS (body ->> '$.loser.updatedAt'),
  answered   INTEGER AS (body ->> 'answered'),
  PRIMARY KEY (account_id, id),
  UNIQUE (account_id, rev)
) STRICT;
