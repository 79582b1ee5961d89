from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select
from structlog.testing import capture_logs

from bydusk.clock import get_current_time
from bydusk.deadlines.job_store import DeadlineJobStore
from bydusk.deadlines.jobs import DeadlineJobWriter
from bydusk.models import deadline_jobs
from tests.worker.support import simulate_database_outage


@pytest.fixture
def job_writer(engine, session_factory):
    return DeadlineJobWriter(engine)


@pytest.fixture
def job_store(engine):
    return DeadlineJobStore(engine=engine)


def test_due_jobs_are_coalesced(job_writer, job_store):
    now = get_current_time()
    for _ in range(3):
        job_writer.replace_job(uuid4(), now)

    assert len(job_store.get_due_jobs(now)) == 1


def test_coalescing_keeps_only_future_jobs(job_writer, job_store, session):
    now = get_current_time()
    for delay_seconds in (0, 0, 1):
        job_writer.replace_job(uuid4(), now + timedelta(seconds=delay_seconds))

    job_store.get_due_jobs(now)

    assert len(session.execute(select(deadline_jobs)).all()) == 1


def test_removing_missing_job_is_not_an_error(job_writer):
    with capture_logs() as log_entries:
        job_writer.remove_job(uuid4())

    assert log_entries == []


def test_database_errors_are_logged_instead_of_raised(database_url, job_writer, job_store):
    with simulate_database_outage(database_url), capture_logs() as log_entries:
        job_writer.replace_job(uuid4(), get_current_time())
        job_writer.remove_job(uuid4())
        job_store.get_next_run_time()

    failed_operations = [entry["operation"] for entry in log_entries]
    assert failed_operations == ["replace_job", "remove_job", "get_next_run_time"]
