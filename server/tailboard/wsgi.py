"""The production entry point of the API and of the operator's `flask` commands."""

import os
import sys

from tailboard import create_app
from tailboard.environment import ConfigError, load_config
from tailboard.logs import configure_logging
from tailboard.services import create_production_services

# gunicorn stops when a worker exits with this status. After any other, it starts the worker again.
WORKER_BOOT_ERROR_STATUS = 3

try:
    config = load_config(os.environ)
except ConfigError as error:
    print(error, file=sys.stderr)
    sys.exit(WORKER_BOOT_ERROR_STATUS)

configure_logging("INFO")
app = create_app(config, create_production_services(config))
