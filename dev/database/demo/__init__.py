"""Demo data, placed relative to the current time. Every person and clinic is invented."""
