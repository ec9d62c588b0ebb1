"""Clinics and their catalog: services, professionals, working hours and issuers."""
