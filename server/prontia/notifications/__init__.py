"""The inbox of each membership."""
