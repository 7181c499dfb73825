import pytest

from rosella.csv_export import escape_cell, generate_csv


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1+1"])
def test_formula_gets_a_leading_apostrophe(text):
    assert escape_cell(text) == f"'{text}"


def test_negative_number_stays_a_number():
    assert escape_cell(-5) == -5


def test_cells_are_quoted_as_rfc_4180_says():
    assert (
        "".join(generate_csv(["A", "B"], [['say "hi",\nbye', None]]))
        == '\ufeffA,B\r\n"say ""hi"",\nbye",\r\n'
    )


def test_file_of_several_chunks_has_one_byte_order_mark():
    assert "".join(generate_csv(["A"], [["x" * 1000]] * 200)) == "\ufeffA\r\n" + ("x" * 1000 + "\r\n") * 200
