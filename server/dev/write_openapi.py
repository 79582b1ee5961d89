"""Writes the OpenAPI document of the production routes. It needs no database."""

import argparse
import json
from pathlib import Path

from bydusk.adapters import Adapters
from bydusk.adapters.smtp import SmtpEmailSender
from bydusk.app import create_app
from dev.app import DevSettings

DEFAULT_OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_path", nargs="?", type=Path, default=DEFAULT_OUTPUT_PATH)
    output_path = parser.parse_args().output_path

    settings = DevSettings()
    app = create_app(settings, Adapters(email_sender=SmtpEmailSender(settings), push_sender=None))
    document = json.dumps(app.openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")


if __name__ == "__main__":
    main()
