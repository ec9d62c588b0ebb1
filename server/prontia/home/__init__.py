"""The patient's home screen, a view across domains."""
