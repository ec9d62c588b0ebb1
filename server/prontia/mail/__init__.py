"""Outgoing mail, queued in the database."""
