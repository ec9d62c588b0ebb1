from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlmodel import SQLModel


def compare_schema(session):
    return compare_metadata(MigrationContext.configure(session.connection()), SQLModel.metadata)


def test_migrations_match_table_models(database):
    differences = database.run_operation(lambda session: session.run_sync(compare_schema))

    assert differences == []
