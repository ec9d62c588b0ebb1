"""Alembic migrations. They are inside the package so that an installed wheel can migrate."""

from alembic import command
from alembic.config import Config
from alembic.script import ScriptDirectory


def create_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "prontia:migrations")
    return config


def apply_migrations() -> str | None:
    """Upgrade the database, and return the revision that it is now at."""
    config = create_alembic_config()
    command.upgrade(config, "head")
    return ScriptDirectory.from_config(config).get_current_head()
