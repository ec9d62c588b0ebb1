"""Photos in the patient record."""
