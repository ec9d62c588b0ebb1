"""Set-up of development and e2e databases."""
