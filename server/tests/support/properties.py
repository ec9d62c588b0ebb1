from hypothesis import settings

# Every run checks the same examples, and none fails because the machine is slow.
SEEDED_SETTINGS = settings(derandomize=True, deadline=None, suppress_health_check=["too_slow"])
