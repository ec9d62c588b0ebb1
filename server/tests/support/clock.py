from datetime import UTC, datetime

# Monday, 09:00 in São Paulo.
NOW = datetime(2027, 3, 1, 12, 0, tzinfo=UTC)
