import ast
from pathlib import Path

import pytest

import prontia

PACKAGE_DIRECTORY = Path(prontia.__file__).parent

# A domain imports only those before it. Any other package is a view above all of them.
DOMAIN_ORDER = [
    "pdf",
    "audit",
    "clinics",
    "patients",
    "mail",
    "accounts",
    "notifications",
    "anamnesis",
    "scheduling",
    "timeclock",
    "attachments",
    "documents",
    "billing",
    "plans",
    "waitlist",
]
PACKAGES = {path.parent.name for path in PACKAGE_DIRECTORY.glob("*/__init__.py")}


def list_imported_modules(path):
    nodes = ast.walk(ast.parse(path.read_bytes()))
    return [node.module for node in nodes if isinstance(node, ast.ImportFrom)]


@pytest.mark.parametrize("domain", DOMAIN_ORDER)
def test_domain_imports_only_earlier_domains(domain):
    later_packages = PACKAGES - set(DOMAIN_ORDER[: DOMAIN_ORDER.index(domain) + 1])

    violations = [
        (path.name, module)
        for path in (PACKAGE_DIRECTORY / domain).rglob("*.py")
        for module in list_imported_modules(path)
        if module.startswith("prontia.") and module.split(".")[1] in later_packages
    ]

    assert violations == []


@pytest.mark.parametrize("domain", DOMAIN_ORDER)
def test_only_routers_import_the_http_layer(domain):
    violations = [
        (path.name, module)
        for path in (PACKAGE_DIRECTORY / domain).rglob("*.py")
        for module in list_imported_modules(path)
        if module.endswith(("router", "prontia.dependencies")) and not path.stem.endswith("router")
    ]

    assert violations == []
