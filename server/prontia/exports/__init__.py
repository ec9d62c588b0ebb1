"""Spreadsheets of a clinic's data, and one patient's record as a ZIP archive."""
