from dev.write_email_samples import write_email_samples
from tests.notifications.content.notices import KINDS_AND_AUDIENCES


def test_samples_cover_every_kind_and_audience(tmp_path):
    expected_file_names = {
        f"{audience}-{kind.replace('_', '-')}.{extension}"
        for kind, audience in KINDS_AND_AUDIENCES
        for extension in ["html", "txt"]
    }

    write_email_samples(tmp_path)

    assert expected_file_names <= {path.name for path in tmp_path.iterdir()}
