"""The staff's day: pending work, slot suggestions, and an appointment's notes and history."""
