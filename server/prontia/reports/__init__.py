"""Monthly figures for managers."""
