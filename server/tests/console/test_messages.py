"""Checks that a type checker cannot make, because templates look these up by name."""

import re
from pathlib import Path

import pytest

from prontia import console
from prontia.accounts.models import Relationship
from prontia.anamnesis.questions import QuestionKind
from prontia.audit.models import AuditAction, AuditEntity
from prontia.clinics.models import PixKeyType, Platform
from prontia.console import messages
from prontia.console.messages.notices import Notice
from prontia.documents.placeholders import Placeholder
from prontia.scope import Role

TEMPLATE_PATHS = sorted(Path(console.__file__).parent.glob("templates/**/*.html"))


@pytest.mark.parametrize(
    ("enum_class", "labels"),
    [
        (AuditAction, messages.audit.ACTIONS),
        (AuditEntity, messages.audit.ENTITIES),
        (Notice, messages.notices.BY_NOTICE),
        (PixKeyType, messages.pix.KEY_TYPES),
        (Placeholder, messages.document_templates.PLACEHOLDER_NAMES),
        (Platform, messages.clinic.PLATFORMS),
        (QuestionKind, messages.anamnesis.KINDS),
        (Relationship, messages.memberships.GUARDIAN_OPTIONS),
        (Relationship, messages.memberships.RELATIONSHIPS),
        (Role, messages.memberships.ROLES),
    ],
)
def test_every_enum_member_has_a_label(enum_class, labels):
    assert set(labels) == set(enum_class)


def list_message_references(source):
    """Return (module, name) pairs, resolving the templates' aliases `text` and `common`."""
    aliases = dict(re.findall(r"set (\w+) = messages\.(\w+)", source))
    references = re.findall(r"\b(?!urls)([a-z_]+)\.([A-Z][A-Z_]+)\b", source)
    return [(aliases.get(module, module), name) for module, name in references]


@pytest.mark.parametrize("path", TEMPLATE_PATHS, ids=lambda path: path.name)
def test_template_refers_only_to_existing_messages(path):
    missing_references = [
        (module, name)
        for module, name in list_message_references(path.read_text(encoding="utf-8"))
        if not hasattr(getattr(messages, module), name)
    ]

    assert missing_references == []
