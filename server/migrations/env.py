import os

from alembic import context

from bydusk.database import create_database_engine
from bydusk.models import Base

database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
if not database_url:
    raise SystemExit("DATABASE_URL is required, for example postgresql://user@host/bydusk")

engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
