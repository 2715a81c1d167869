import csv
import io

import pytest

from keyhall.core.downloads import generate_csv_chunks


def parse_csv(rows):
    content = "".join(generate_csv_chunks(rows)).encode().decode("utf-8-sig")
    return list(csv.reader(io.StringIO(content, newline="")))


@pytest.mark.parametrize("cell", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "\r=1", " =1"])
def test_csv_cell_cannot_start_formula(cell):
    assert parse_csv([[cell]]) == [[f"'{cell}"]]


def test_csv_keeps_every_row_across_chunks():
    rows = [[f'Marián, "{index}"', "周"] for index in range(10_000)]

    assert parse_csv(rows) == rows
