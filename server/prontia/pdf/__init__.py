"""PDF rendering from plain values, for documents and receipts."""
