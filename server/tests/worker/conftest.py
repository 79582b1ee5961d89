from contextlib import ExitStack

import pytest

from tests.processes import run_server_process


@pytest.fixture
def start_server(database_url, session_factory, smtp_sink):
    """A function that starts a server process, which is killed at the end of the test."""
    with ExitStack() as stack:
        yield lambda **environment: stack.enter_context(
            run_server_process(database_url, smtp_sink.url, **environment)
        )
