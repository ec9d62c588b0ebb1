"""Clinical documents, contracts, consents and their signatures."""
