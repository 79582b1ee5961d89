from sqlalchemy import Column, Double, LargeBinary, Table, Unicode

from bydusk.models.base import Base

# The schema of APScheduler's SQLAlchemyJobStore, declared here so that Alembic manages it.
deadline_jobs = Table(
    "apscheduler_jobs",
    Base.metadata,
    Column("id", Unicode(191), primary_key=True),
    Column("next_run_time", Double, index=True),
    Column("job_state", LargeBinary, nullable=False),
)
