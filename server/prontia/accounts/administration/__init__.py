"""What a clinic's managers do to the accounts of its members."""
