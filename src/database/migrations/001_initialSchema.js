// Times are milliseconds since the epoch, durations are seconds, and days are
// 'YYYY-MM-DD'. The syntax must stay within SQLite 3.22.
export default [
  `CREATE TABLE users (
    id TEXT PRIMARY KEY NOT NULL,
    auth_provider TEXT NOT NULL CHECK (auth_provider IN ('apple', 'google', 'email')),
    display_name TEXT,
    created_at INTEGER NOT NULL,
    is_premium INTEGER NOT NULL DEFAULT 0 CHECK (is_premium IN (0, 1)),
    premium_expires_at INTEGER
  )`,

  `CREATE TABLE block_settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    selection_token TEXT,
    application_count INTEGER NOT NULL DEFAULT 0,
    category_count INTEGER NOT NULL DEFAULT 0,
    web_domain_count INTEGER NOT NULL DEFAULT 0,
    is_selection_voided INTEGER NOT NULL DEFAULT 0 CHECK (is_selection_voided IN (0, 1)),
    daily_goal_pages INTEGER NOT NULL DEFAULT 10 CHECK (daily_goal_pages BETWEEN 1 AND 100),
    seconds_per_page INTEGER NOT NULL DEFAULT 120 CHECK (seconds_per_page > 0),
    CHECK (selection_token IS NULL OR application_count + category_count + web_domain_count > 0)
  )`,
  'INSERT INTO block_settings (id) VALUES (1)',

  `CREATE TABLE trusted_clock (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    wall_time_ms INTEGER NOT NULL,
    monotonic_time_ms INTEGER NOT NULL,
    proven_time_ms INTEGER NOT NULL,
    offset_ms INTEGER NOT NULL,
    is_verified INTEGER NOT NULL CHECK (is_verified IN (0, 1))
  )`,

  `CREATE TABLE restrictions (
    name TEXT PRIMARY KEY NOT NULL
      CHECK (name IN ('strictMode', 'cooldown', 'pageQuota', 'overrideQuota')),
    started_at INTEGER NOT NULL,
    expires_at INTEGER NOT NULL CHECK (expires_at > started_at),
    used_count INTEGER NOT NULL CHECK (used_count >= 0),
    is_provisional INTEGER NOT NULL CHECK (is_provisional IN (0, 1))
  )`,

  `CREATE TABLE books (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL CHECK (title <> ''),
    author TEXT,
    isbn TEXT,
    cover_url TEXT,
    page_count INTEGER NOT NULL DEFAULT 0 CHECK (page_count >= 0),
    last_use_number INTEGER NOT NULL DEFAULT 0,
    created_at INTEGER NOT NULL,
    deleted_at INTEGER
  )`,

  `CREATE TABLE page_scans (
    id TEXT PRIMARY KEY NOT NULL,
    book_id TEXT NOT NULL REFERENCES books (id),
    text_hash TEXT NOT NULL,
    character_count INTEGER NOT NULL CHECK (character_count > 0),
    scanned_at INTEGER NOT NULL,
    day TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('pending', 'credited', 'failed', 'reversed')),
    match_expires_at INTEGER,
    is_provisional INTEGER NOT NULL CHECK (is_provisional IN (0, 1))
  )`,
  'CREATE INDEX page_scans_by_text_hash ON page_scans (text_hash)',
  `CREATE INDEX page_scans_by_match_expiry ON page_scans (match_expires_at)
    WHERE match_expires_at IS NOT NULL`,
  `CREATE INDEX page_scans_history ON page_scans (day, scanned_at, id)
    WHERE status = 'credited'`,

  `CREATE TABLE quiz_attempts (
    id TEXT PRIMARY KEY NOT NULL,
    scan_id TEXT NOT NULL REFERENCES page_scans (id),
    attempt_number INTEGER NOT NULL CHECK (attempt_number IN (1, 2)),
    kind TEXT NOT NULL CHECK (kind IN ('cloze', 'wordRecall')),
    sentence TEXT CHECK (sentence IS NOT NULL OR kind = 'wordRecall'),
    choices_json TEXT NOT NULL,
    correct_index INTEGER NOT NULL CHECK (correct_index BETWEEN 0 AND 3),
    chosen_index INTEGER CHECK (chosen_index BETWEEN 0 AND 3),
    is_correct INTEGER NOT NULL DEFAULT 0 CHECK (is_correct = (chosen_index IS correct_index)),
    UNIQUE (scan_id, attempt_number)
  )`,

  `CREATE TABLE balance (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    seconds INTEGER NOT NULL DEFAULT 0 CHECK (seconds >= 0),
    acknowledged_sequence_number INTEGER NOT NULL DEFAULT 0
  )`,
  'INSERT INTO balance (id) VALUES (1)',

  `CREATE TABLE credit_entries (
    id TEXT PRIMARY KEY NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('earn', 'spend', 'reverse')),
    seconds INTEGER NOT NULL CHECK (seconds >= 0),
    source_id TEXT,
    created_at INTEGER NOT NULL
  )`,
  `CREATE UNIQUE INDEX credit_entries_one_earn ON credit_entries (source_id)
    WHERE type = 'earn'`,
  `CREATE UNIQUE INDEX credit_entries_one_reverse ON credit_entries (source_id)
    WHERE type = 'reverse'`,
  `CREATE TRIGGER credit_entries_update_balance AFTER INSERT ON credit_entries
    BEGIN
      UPDATE balance
      SET seconds = seconds + CASE NEW.type WHEN 'earn' THEN NEW.seconds ELSE -NEW.seconds END;
    END`,
  `CREATE TRIGGER credit_entries_forbid_update BEFORE UPDATE ON credit_entries
    BEGIN SELECT RAISE(ABORT, 'credit_entries is append-only'); END`,
  `CREATE TRIGGER credit_entries_forbid_delete BEFORE DELETE ON credit_entries
    BEGIN SELECT RAISE(ABORT, 'credit_entries is append-only'); END`,

  `CREATE TABLE usage_sessions (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('earned', 'override')),
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    used_seconds INTEGER NOT NULL CHECK (used_seconds >= 0)
  )`,

  `CREATE TABLE overrides (
    id TEXT PRIMARY KEY NOT NULL,
    started_at INTEGER NOT NULL,
    duration_seconds INTEGER NOT NULL CHECK (duration_seconds > 0),
    day TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('pending', 'running', 'ended'))
  )`,
  'CREATE INDEX overrides_by_status ON overrides (status)',

  `CREATE TABLE daily_stats (
    day TEXT PRIMARY KEY NOT NULL,
    page_count INTEGER NOT NULL DEFAULT 0 CHECK (page_count >= 0),
    earned_seconds INTEGER NOT NULL DEFAULT 0 CHECK (earned_seconds >= 0),
    spent_seconds INTEGER NOT NULL DEFAULT 0 CHECK (spent_seconds >= 0),
    goal_pages INTEGER NOT NULL CHECK (goal_pages BETWEEN 1 AND 100),
    streak_length INTEGER NOT NULL DEFAULT 0 CHECK (streak_length >= 0)
  )`,
  'CREATE INDEX daily_stats_by_streak_length ON daily_stats (streak_length)',

  `CREATE TABLE companion (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    name TEXT CHECK (name <> ''),
    total_pages INTEGER NOT NULL DEFAULT 0 CHECK (total_pages >= 0)
  )`,
  'INSERT INTO companion (id) VALUES (1)',
];
