import os
import subprocess
import sys

import pytest

from tests.processes import SERVER_DIRECTORY, WAIT_TIMEOUT_SECONDS


@pytest.fixture
def run_module():
    """A function that runs `python -m` to completion, with further environment variables."""

    def run(*arguments, **environment):
        return subprocess.run(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            capture_output=True,
            text=True,
            timeout=WAIT_TIMEOUT_SECONDS,
        )

    return run
