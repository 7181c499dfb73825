import io
from datetime import date
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from rosella.imports import errors
from tests.imports.helpers import build_workbook, list_worker_values, parse_workers, save_workbook

STAFF_ROWS = [
    ["Name", "Email", "Mobile", "Payroll ID", "Screening expiry"],
    ["Zoë Lee", "zoe@example.org", 491570156, 42, date(2028, 3, 4)],
]
STAFF_VALUES = {
    "name": "Zoë Lee",
    "email": "zoe@example.org",
    "phone": "0491570156",
    "payroll_id": "42",
    "screening_expiry_date": date(2028, 3, 4),
}


def build_archive(member_content):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        archive.writestr("content.xml", member_content)
    return buffer.getvalue()


def test_number_and_date_cells_are_read():
    assert list_worker_values(save_workbook(build_workbook(Staff=STAFF_ROWS))) == [STAFF_VALUES]


def test_leading_zeros_of_a_number_format_are_kept():
    workbook = build_workbook(Staff=STAFF_ROWS)
    workbook["Staff"]["D2"].number_format = "00000"

    assert list_worker_values(save_workbook(workbook))[0]["payroll_id"] == "00042"


def test_escaped_carriage_return_is_removed():
    workbook = build_workbook(Staff=STAFF_ROWS)
    workbook["Staff"]["A2"] = "Zoë_x000D_\nLee"

    assert list_worker_values(save_workbook(workbook)) == [STAFF_VALUES]


def test_cell_to_the_right_of_the_table_is_ignored():
    workbook = build_workbook(Staff=STAFF_ROWS)
    workbook["Staff"]["H3"] = "Updated in March"

    assert list_worker_values(save_workbook(workbook)) == [STAFF_VALUES]


def test_sheet_with_the_required_columns_is_chosen():
    workbook = build_workbook(Notes=[["Updated in March"]], Staff=STAFF_ROWS)

    assert list_worker_values(save_workbook(workbook)) == [STAFF_VALUES]


def test_hidden_sheet_is_skipped():
    workbook = build_workbook(Former=[["Name", "Email"], ["Tom", "tom@example.org"]], Staff=STAFF_ROWS)
    workbook["Former"].sheet_state = "hidden"

    assert list_worker_values(save_workbook(workbook)) == [STAFF_VALUES]


def test_two_matching_sheets_are_named():
    with pytest.raises(errors.AmbiguousSheetError) as refusal:
        parse_workers(save_workbook(build_workbook(Current=STAFF_ROWS, Former=STAFF_ROWS)))

    assert refusal.value.details == {"sheetNames": ["Current", "Former"]}


def test_truncated_workbook_is_refused():
    with pytest.raises(errors.UnreadableWorkbookError):
        parse_workers(save_workbook(build_workbook(Staff=STAFF_ROWS))[:1000])


def test_archive_that_is_not_a_workbook_is_refused():
    with pytest.raises(errors.UnreadableWorkbookError):
        parse_workers(build_archive(b"<document/>"))


def test_workbook_over_50_megabytes_unpacked_is_refused():
    with pytest.raises(errors.WorkbookTooLargeError):
        parse_workers(build_archive(b" " * (50 * 1024 * 1024 + 1)))
