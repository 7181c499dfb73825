from datetime import date

import pytest

from rosella.imports.row_errors import RowError
from tests.imports.helpers import parse_workers


def parse_column(header, *texts):
    rows = "".join(f'Zoë Lee,zoe@example.org,"{text}"\n' for text in texts)
    return parse_workers(f"Name,Email,{header}\n{rows}")


def list_expiry_dates(*texts):
    return [row.values.get("screening_expiry_date") for row in parse_column("Screening expiry", *texts).rows]


@pytest.mark.parametrize(
    "text",
    [
        "2028-03-04",
        "2028/3/4",
        "20280304",
        "2028-03-04T00:00:00+11:00",
        "04/03/2028",
        "4.3.28",
        "4/03/2028 0:00",
        "4-Mar-28",
        "Saturday, 4th March 2028",
        "March 4, 2028",
        "46816",
    ],
)
def test_date_spelling_is_read(text):
    assert list_expiry_dates(text) == [date(2028, 3, 4)]


@pytest.mark.parametrize(
    "text", ["31/02/2028", "March 2028", "4 March", "2028", "soon", "04/03/1928", "1835740800"]
)
def test_impossible_or_partial_date_is_invalid(text):
    assert parse_column("Screening expiry", text).rows[0].errors == [
        RowError("invalid", "screening_expiry_date", text)
    ]


def test_one_month_first_date_sets_the_order_of_its_column():
    assert list_expiry_dates("03/04/2028", "12/31/2028") == [date(2028, 3, 4), date(2028, 12, 31)]


def test_month_first_date_among_day_first_dates_is_invalid():
    assert list_expiry_dates("31/12/2028", "12/31/2028") == [date(2028, 12, 31), None]


def test_column_that_fits_both_orders_is_reported_as_assumed():
    assert parse_column("Screening expiry", "03/04/2028").date_order == "assumed_day_first"


@pytest.mark.parametrize(
    ("text", "expected_phone"),
    [
        ("491 570 156", "0491 570 156"),
        ("255501234", "0255501234"),
        ("61491570156", "+61491570156"),
        ("'0491570156", "0491570156"),
        ("(02) 5550 1234", "(02) 5550 1234"),
    ],
)
def test_phone_gets_back_the_prefix_that_a_spreadsheet_dropped(text, expected_phone):
    assert parse_column("Phone", text).rows[0].values["phone"] == expected_phone


@pytest.mark.parametrize("text", ["1042.0", "1,042", "1,042.00"])
def test_number_format_is_removed_from_a_payroll_id(text):
    assert parse_column("Payroll ID", text).rows[0].values["payroll_id"] == "1042"


@pytest.mark.parametrize("text", ["", " ", "-", "N/A", "nil"])
def test_empty_marker_sets_no_value(text):
    assert list(parse_column("Phone", text).rows[0].values) == ["name", "email"]


@pytest.mark.parametrize("text", ["#REF!", "#N/A", "1.23457E+11"])
def test_value_that_a_spreadsheet_damaged_is_invalid(text):
    assert parse_column("Payroll ID", text).rows[0].errors == [
        RowError("spreadsheet_error", "payroll_id", text)
    ]


def test_long_value_reports_its_limit():
    assert parse_column("Payroll ID", "7" * 51).rows[0].errors == [
        RowError("too_long", "payroll_id", max_length=50)
    ]


def test_row_reports_each_of_its_errors():
    (row,) = parse_workers("Name,Email\n,zoe@example").rows

    assert row.errors == [RowError("missing", "name"), RowError("invalid", "email", "zoe@example")]


def test_unquoted_comma_that_shifts_cells_is_invalid():
    parsed_file = parse_workers("Email,Name,Payroll ID\ntom@example.org,Tom,\nzoe@example.org,Lee, Zoë,")

    assert [row.errors for row in parsed_file.rows] == [[], [RowError("extra_cells")]]
