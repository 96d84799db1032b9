"""The reasons for which an import is refused. None of them leaves a partial result."""

from tailboard.errors import InvalidInputError, PayloadTooLargeError

MAX_FILE_MEGABYTES = 64


class FileTooLargeError(PayloadTooLargeError):
    code = "import_too_large"
    message = f"That file is too large to restore. The limit is {MAX_FILE_MEGABYTES} MB."


class WrongFileError(InvalidInputError):
    code = "import_wrong_file"
    message = "That file isn't a Tailboard export. Choose the file that Export made."


class TruncatedFileError(InvalidInputError):
    code = "import_truncated"
    message = "That file is incomplete. Copy or download it again, then retry."


class DamagedFileError(InvalidInputError):
    code = "import_damaged"
    message = "That export is damaged. Use a copy that hasn't been edited."


class NewerVersionError(InvalidInputError):
    code = "import_newer_version"
    message = "That export is from a newer version of Tailboard than this server can read."


class InvalidRecordError(InvalidInputError):
    code = "import_invalid_record"
    message = "That export has an entry that isn't valid, so nothing was restored."
