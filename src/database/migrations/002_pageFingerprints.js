export default [
  `CREATE TABLE page_fingerprints (
    id INTEGER PRIMARY KEY,
    scan_id TEXT NOT NULL UNIQUE REFERENCES page_scans (id) ON DELETE CASCADE,
    hash_count INTEGER NOT NULL CHECK (hash_count >= 0)
  )`,
  `CREATE TABLE page_fingerprint_hashes (
    hash INTEGER NOT NULL,
    fingerprint_id INTEGER NOT NULL
      REFERENCES page_fingerprints (id) ON DELETE CASCADE,
    PRIMARY KEY (hash, fingerprint_id)
  ) WITHOUT ROWID`,
  `CREATE INDEX page_fingerprint_hashes_fingerprint_id
    ON page_fingerprint_hashes (fingerprint_id)`,
];
