"""Import of patients from CSV and XLSX files."""
