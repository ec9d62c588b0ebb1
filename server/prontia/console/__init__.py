"""The administration console at /admin."""
