"""A feature imports only from lower levels, except that a query may read any model."""

import re
from pathlib import Path

import leadlight

PACKAGES_BY_LEVEL = [
    ["change_log", "integrations"],
    ["accounts", "app_links", "health"],
    ["audience", "contacts", "media"],
    ["pipeline", "stories"],
    ["inbox", "sales"],
    ["contact_lifecycle"],
    ["automations", "instagram_removal"],
    ["console", "home", "ingestion"],
]
LEVELS = {name: level for level, names in enumerate(PACKAGES_BY_LEVEL) for name in names}
SOURCE_DIRECTORY = Path(leadlight.__file__).parent
IMPORT_PATTERN = re.compile(r"^from leadlight\.(\w+)(?!\w|\.models )", re.MULTILINE)


def test_every_package_has_a_level():
    assert {path.parent.name for path in SOURCE_DIRECTORY.glob("*/__init__.py")} == set(LEVELS)


def test_no_package_imports_from_its_own_level_or_above():
    violations = [
        f"{path.relative_to(SOURCE_DIRECTORY)} imports {imported}"
        for package, level in LEVELS.items()
        for path in (SOURCE_DIRECTORY / package).rglob("*.py")
        for imported in IMPORT_PATTERN.findall(path.read_text("utf-8"))
        if imported != package and LEVELS.get(imported, -1) >= level
    ]

    assert violations == []
