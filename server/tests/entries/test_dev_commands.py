import json
import os
import subprocess
import sys
from uuid import uuid4

import httpx
import psycopg
import pytest

from dev.databases import drop_database, replace_database_name
from tests.fakes.smtp_sink import find_free_port
from tests.processes import SERVER_DIRECTORY, ServerProcess, wait_until


@pytest.fixture
def unreachable_database_url():
    return f"postgresql://maya:secret-password@127.0.0.1:{find_free_port()}/bydusk"


@pytest.fixture
def missing_database_url(database_url):
    url = replace_database_name(database_url, f"bydusk_test_{uuid4().hex[:12]}")
    yield url
    drop_database(url)


def fetch_value(database_url, query, *parameters):
    with psycopg.connect(database_url) as connection:
        return connection.execute(query, parameters).fetchone()[0]


def test_missing_database_is_created_and_seeded_once(run_module, missing_database_url):
    for _ in range(2):
        result = run_module("dev", "--prepare-only", DATABASE_URL=missing_database_url)

        assert (result.returncode, result.stdout, result.stderr) == (0, "", "")
    query = "SELECT count(*) FROM users WHERE display_name = %s"
    assert fetch_value(missing_database_url, query, "Maya") == 1


def test_unreachable_database_gives_one_line_of_advice(run_module, unreachable_database_url):
    result = run_module("dev", DATABASE_URL=unreachable_database_url)

    (line,) = result.stderr.splitlines()
    assert result.returncode == 1
    assert "Start it, or set DATABASE_URL" in line
    assert "secret-password" not in line


def test_temporary_database_is_dropped_on_sigterm(database_url, smtp_sink):
    port, application_name = find_free_port(), uuid4().hex
    variables = {"PORT": str(port), "SMTP_URL": smtp_sink.url, "PGAPPNAME": application_name}
    process = subprocess.Popen(
        [sys.executable, "-m", "dev", "--temporary-database"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | variables,
    )
    with httpx.Client(base_url=f"http://127.0.0.1:{port}", trust_env=False, timeout=None) as client:
        server = ServerProcess(str(client.base_url), process, client)
        try:
            wait_until(server.is_listening)
            query = "SELECT datname FROM pg_stat_activity WHERE application_name = %s"
            database_name = fetch_value(database_url, query, application_name)
        finally:
            server.stop()

    query = "SELECT count(*) FROM pg_database WHERE datname = %s"
    assert fetch_value(database_url, query, database_name) == 0


def test_openapi_file_has_the_production_routes_without_a_database(
    app, run_module, unreachable_database_url, tmp_path
):
    output_path = tmp_path / "openapi.json"

    run_module("dev.write_openapi", output_path, DATABASE_URL=unreachable_database_url)

    assert json.loads(output_path.read_bytes()) == app.openapi()
