import pytest

from rosella.imports import errors
from tests.imports.helpers import list_worker_values, parse_workers

CLEAN_FILE = "Name,Email,Phone\nZoë Lee,zoe@example.org,0491570156\n"
CLEAN_VALUES = [{"name": "Zoë Lee", "email": "zoe@example.org", "phone": "0491570156"}]

FILE_VARIANTS = {
    "clean": CLEAN_FILE,
    "semicolons": CLEAN_FILE.replace(",", ";"),
    "tabs": CLEAN_FILE.replace(",", "\t"),
    "BOM": f"\ufeff{CLEAN_FILE}",
    "CRLF": CLEAN_FILE.replace("\n", "\r\n"),
    "CR": CLEAN_FILE.replace("\n", "\r"),
    "empty rows": CLEAN_FILE.replace("\n", "\n\n,,\n"),
    "title with commas above semicolons": "Staff, all teams, March\n\n" + CLEAN_FILE.replace(",", ";"),
    "repeated header": f"{CLEAN_FILE}Name,Email,Phone\n",
    "total row": f"{CLEAN_FILE}Total,,1\n",
    "control characters": CLEAN_FILE.replace("Lee", "Lee\x00\x1b\x9d"),
    "formatting characters": CLEAN_FILE.replace("Lee", "\u2066L\xadee\u2069"),
    "quoted cells": '"Name", "Email", "Phone"\n"Zoë Lee", "zoe@example.org", "0491570156"',
    "padded cells": "Name ,Email ,Phone\n Zoë\u00a0 Lee , ZOE@Example.org ,\u202a0491570156\u202c",
    "decomposed accent": CLEAN_FILE.replace("ë", "e\u0308"),
    "header case and punctuation": CLEAN_FILE.replace(
        "Name,Email,Phone", "FULL_NAME*,E-mail Address,Mobile #"
    ),
    "first name and surname": "Surname,First name,Email,Mobile\nLee,Zoë,zoe@example.org,0491570156",
    "name and surname": "Name,Surname,Email,Mobile\nZoë,Lee,zoe@example.org,0491570156",
    "full name beside its parts": "Name,First,Last,Email,Phone\nZoë Lee,Zoë,Lee,zoe@example.org,0491570156",
    "landline beside mobile": "Name,Email,Phone,Mobile\nZoë Lee,zoe@example.org,0255501234,0491570156",
    "mobile without its zero": CLEAN_FILE.replace("0491", "491"),
    "mobile guarded as text": CLEAN_FILE.replace("0491570156", '="0491570156"'),
    "delimiter ending each data row": CLEAN_FILE.replace("156", "156,"),
}


@pytest.mark.parametrize("variant", FILE_VARIANTS)
def test_variant_gives_the_clean_files_values(variant):
    assert list_worker_values(FILE_VARIANTS[variant]) == CLEAN_VALUES


def test_row_number_counts_titles_and_empty_rows_but_not_line_breaks_in_a_cell():
    parsed_file = parse_workers('Staff\n\nName,Email\n"Zoë\nLee",zoe@example.org\n\nTom,tom@example.org')

    assert [row.row_number for row in parsed_file.rows] == [4, 6]


def test_unknown_columns_are_reported():
    assert parse_workers("Name,Team,Email,\nZoë,North,zoe@example.org,").ignored_columns == ["Team"]


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_other_encoding_is_refused(encoding):
    with pytest.raises(errors.EncodingError):
        parse_workers(CLEAN_FILE.encode(encoding))


def test_unclosed_quote_is_refused_with_its_row_number():
    with pytest.raises(errors.QuotingError, match="row_number=3"):
        parse_workers(f'{CLEAN_FILE}"Tom,tom@example.org\nBen,ben@example.org\n')


def test_missing_column_is_named():
    with pytest.raises(errors.MissingColumnsError) as refusal:
        parse_workers("Name,Phone\nZoë Lee,0491570156")

    assert refusal.value.details == {"columns": ["Email"]}


def test_empty_file_lacks_every_required_column():
    with pytest.raises(errors.MissingColumnsError) as refusal:
        parse_workers("")

    assert refusal.value.details == {"columns": ["Name", "Email"]}


def test_two_columns_for_one_field_are_named():
    with pytest.raises(errors.DuplicateColumnError) as refusal:
        parse_workers("Name,Email,Work email\nZoë Lee,zoe@example.org,lee@example.org")

    assert refusal.value.details == {"columns": ["Email", "Work email"]}


def test_header_without_rows_is_refused():
    with pytest.raises(errors.NoRowsError):
        parse_workers("Name,Email\n,\n")


def test_10000_rows_are_read():
    assert len(parse_workers("Name,Email\n" + "Zoë,zoe@example.org\n" * 10_000).rows) == 10_000


def test_10001_rows_are_refused():
    with pytest.raises(errors.TooManyRowsError):
        parse_workers("Name,Email\n" + "Zoë,zoe@example.org\n" * 10_001)


def test_file_over_5_megabytes_is_refused():
    with pytest.raises(errors.FileTooLargeError):
        parse_workers(b" " * (5 * 1024 * 1024 + 1))
