import pytest


@pytest.fixture
def run_export(database, manager):
    """Call a function of the exports service in a member's scope."""

    def run_in_scope(export_function, *args, member=manager):
        return database.run_operation(export_function, database.load_scope(member), *args)

    return run_in_scope
