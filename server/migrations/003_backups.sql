-- Up Migration

-- id is the SHA-256 of the {code} in the URL. The head columns are NULL until a head is stored.
CREATE TABLE backups (
  id bytea PRIMARY KEY,
  byte_count bigint NOT NULL DEFAULT 0,
  last_part_at timestamptz NOT NULL DEFAULT now(),
  head bytea,
  head_checksum text,
  head_child_names text[],
  head_stored_at timestamptz
);

-- reference_count counts the head and the parts that list this part as a child.
-- last_reachable_at is the upload time, or the last time at which a head led to the part.
CREATE TABLE backup_parts (
  backup_id bytea NOT NULL REFERENCES backups ON DELETE CASCADE,
  name text COLLATE "C" NOT NULL,
  child_names text[] NOT NULL,
  sealed bytea NOT NULL,
  byte_count integer NOT NULL,
  reference_count integer NOT NULL DEFAULT 0,
  last_reachable_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (backup_id, name)
);

-- Ciphertext does not compress.
ALTER TABLE backup_parts ALTER sealed SET STORAGE EXTERNAL;

CREATE INDEX backup_parts_unreferenced ON backup_parts (backup_id, last_reachable_at)
  WHERE reference_count = 0;
