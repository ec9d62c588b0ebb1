"""The staff's day: counters, notes and the history of an appointment."""
