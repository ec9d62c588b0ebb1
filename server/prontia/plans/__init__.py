"""Treatment plans and their quotes."""
