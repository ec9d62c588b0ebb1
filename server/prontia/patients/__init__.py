"""The patient registry of a clinic."""
