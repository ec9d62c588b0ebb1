"""Users, memberships and authentication."""
