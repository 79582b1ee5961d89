import pytest


@pytest.fixture(autouse=True)
def freeze_clock(set_time):
    """Start every test at 08:00, also those that use no other fixture of the trip scenario."""
