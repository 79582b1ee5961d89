pytest_plugins = [
    "tests.fixtures.app",
    "tests.fixtures.database",
    "tests.fixtures.delivery",
    "tests.fixtures.identity",
    "tests.fixtures.locks",
    "tests.fixtures.trip_scenario",
    "tests.fixtures.users",
]
