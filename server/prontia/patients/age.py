"""The age of majority."""

ADULT_AGE = 18
