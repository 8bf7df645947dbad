-- An id is random, so it names the same account in every backup and is never given to another.
CREATE TABLE accounts (
  id       INTEGER PRIMARY KEY,
  email    TEXT NOT NULL UNIQUE,
  epoch    TEXT NOT NULL DEFAULT (hex(randomblob(16))),
  last_rev INTEGER NOT NULL DEFAULT 0
) STRICT;

-- Lets a restore tell which of a backup's accounts have since been deleted.
CREATE TABLE deleted_accounts (id INTEGER PRIMARY KEY) STRICT;

CREATE TABLE sessions (
  token_hash TEXT PRIMARY KEY,
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX sessions_by_account ON sessions (account_id);

-- A mailed code belongs to the sign-in that asked for it, so nobody else can replace it or use up its tries.
CREATE TABLE mailed_codes (
  challenge_hash TEXT PRIMARY KEY,
  email          TEXT NOT NULL,
  code_hash      TEXT NOT NULL,
  tries_left     INTEGER NOT NULL,
  expires_at     INTEGER NOT NULL
) STRICT;

-- The authorization codes that the sign-in page hands to the app.
CREATE TABLE grants (
  code_hash    TEXT PRIMARY KEY,
  email        TEXT NOT NULL,
  challenge    TEXT NOT NULL,
  redirect_uri TEXT NOT NULL,
  expires_at   INTEGER NOT NULL
) STRICT;
