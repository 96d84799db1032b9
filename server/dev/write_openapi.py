"""Writes openapi.json, from which the app's API client is generated. It needs no database."""

import json

from dev.services import create_dev_services
from dev.settings import SERVER_DIRECTORY, load_dev_config
from tailboard import create_app
from tailboard.api import build_openapi_document


def main() -> None:
    document = build_openapi_document(create_app(load_dev_config(), create_dev_services()))
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    main()
