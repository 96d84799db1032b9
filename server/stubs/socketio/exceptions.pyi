class ConnectionRefusedError(Exception): ...  # noqa: A001
