"""The patient record, a view across domains."""
