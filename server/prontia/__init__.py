"""API server and administration console for the Prontia clinic app."""
