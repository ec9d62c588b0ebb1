from uuid import UUID

import pytest

from prontia.accounts.memberships import load_scope
from prontia.accounts.tokens import TokenKind, decode_token


@pytest.fixture
def run_export(database, manager):
    """Call a function of the exports service in a member's scope."""

    def run_in_scope(export_function, *args, member=manager):
        auth_session_id = decode_token(TokenKind.ACCESS, member.access_token).auth_session_id
        scope = database.run_operation(load_scope, auth_session_id, UUID(member.clinic_id), None)
        return database.run_operation(export_function, scope, *args)

    return run_in_scope
