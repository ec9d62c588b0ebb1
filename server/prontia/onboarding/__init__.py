"""Creation of a complete clinic from the operator's JSON file."""
