"""The waiting list, its slot offers, and recalls."""
