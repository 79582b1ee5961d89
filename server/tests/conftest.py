pytest_plugins = ["tests.fixtures.app", "tests.fixtures.database", "tests.fixtures.delivery"]
