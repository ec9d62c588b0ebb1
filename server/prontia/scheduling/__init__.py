"""Slots, appointments and schedule blocks."""
