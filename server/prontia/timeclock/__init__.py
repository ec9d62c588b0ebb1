"""Location-validated clock entries and timesheets."""
