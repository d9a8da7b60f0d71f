from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from leadlight.database import db


def test_migrations_applied_to_an_empty_database_match_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []
