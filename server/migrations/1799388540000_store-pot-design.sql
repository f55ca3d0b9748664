-- Up Migration

-- A PotDesign of @lovesprig/core. It is not part of `plant`, which an instance of version 1.0 replaces whole.
ALTER TABLE couples ADD pot_design text NOT NULL DEFAULT 'classic';

-- Down Migration

ALTER TABLE couples DROP pot_design;
