-- Up Migration

-- Saves a flush of the write-ahead log for each counted request. A crash or a failover resets the counters.
ALTER TABLE rate_limits SET UNLOGGED;

-- Down Migration

ALTER TABLE rate_limits SET LOGGED;
