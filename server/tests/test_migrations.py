from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from bydusk.models import Base


def test_migrations_match_models(engine):
    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []
