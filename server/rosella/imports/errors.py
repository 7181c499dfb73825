"""Reasons to refuse a whole file. `row_errors.py` has the reasons to refuse one row."""

from rosella.errors import ApiError, PayloadTooLargeError


class FileTooLargeError(PayloadTooLargeError):
    code = "import_file_too_large"


class WorkbookTooLargeError(PayloadTooLargeError):
    code = "import_workbook_too_large"


class TooManyRowsError(PayloadTooLargeError):
    code = "import_too_many_rows"


class InvalidFileError(ApiError):
    status_code = 422


class EncodingError(InvalidFileError):
    code = "import_not_utf8"


class QuotingError(InvalidFileError):
    code = "import_invalid_quoting"


class UnreadableWorkbookError(InvalidFileError):
    code = "import_unreadable_workbook"


class AmbiguousSheetError(InvalidFileError):
    code = "import_ambiguous_sheet"


class MissingColumnsError(InvalidFileError):
    code = "import_missing_columns"


class DuplicateColumnError(InvalidFileError):
    code = "import_duplicate_column"


class NoRowsError(InvalidFileError):
    code = "import_no_rows"


class InvalidRowsError(InvalidFileError):
    code = "import_invalid_rows"
