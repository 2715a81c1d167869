"""Reads a roster from a CSV file as spreadsheets save it."""

import csv
import io
import unicodedata
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

from keyhall.core.errors import InvalidInputError
from keyhall.core.text_files import decode_text_file

MAX_ROW_COUNT = 5000
MAX_FILE_BYTES = 2 * 1024 * 1024
MAX_HEADER_ROW_NUMBER = 50
DELIMITERS = ",;\t|"
# These are invisible, but part of the spelling of Persian and Indic names.
JOINERS = "\N{ZERO WIDTH NON-JOINER}\N{ZERO WIDTH JOINER}"
# Headings without case, spaces or punctuation. Of two in one file, the earlier in its tuple wins.
HEADINGS_BY_FIELD = {
    "email": ("workemail", "email", "emailaddress", "companyemail"),
    "name": ("name", "fullname", "displayname", "agentname"),
    "first_name": ("firstname", "givenname", "first"),
    "last_name": ("lastname", "surname", "familyname", "last"),
    "title": ("jobtitle", "title", "position"),
    "phone": ("phone", "phonenumber", "mobile", "mobilephone", "cell", "cellphone", "workphone"),
    "role": ("role",),
    "office": ("office", "officename", "branch"),
    "team": ("team", "teamname", "department"),
}


class InvalidRosterError(InvalidInputError):
    code = "invalid_roster"

    def __init__(self, explanation: str) -> None:
        super().__init__(explanation, fields={"file": explanation})


@dataclass(frozen=True)
class Header:
    delimiter: str
    row_number: int
    cells: list[str]
    column_indexes: dict[str, int]


@dataclass(frozen=True)
class FileRow:
    # As a spreadsheet numbers it.
    row_number: int
    values: dict[str, str]
    has_extra_cells: bool


@dataclass(frozen=True)
class RosterFile:
    rows: list[FileRow]
    ignored_columns: list[str]


def normalize_keyword(cell: str) -> str:
    """Reduce a heading or a role to its letters and digits, in lower case."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", cell))).lower()


def clean_cell(cell: str) -> str:
    line = " ".join(unicodedata.normalize("NFC", cell).split())
    characters = (item for item in line if item.isprintable() or item in JOINERS)
    return "".join(characters).strip(f" {JOINERS}")


def read_rows(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    try:
        yield from enumerate(reader, start=1)
    except csv.Error:
        raise InvalidRosterError(
            f"A cell near line {reader.line_num} is far too long. Look for an unclosed quote."
        ) from None


def map_columns(cells: Sequence[str]) -> dict[str, int]:
    headings = [normalize_keyword(cell) for cell in cells]
    column_indexes: dict[str, int] = {}
    for field, known_headings in HEADINGS_BY_FIELD.items():
        if heading := next((known for known in known_headings if known in headings), None):
            column_indexes[field] = headings.index(heading)
    return column_indexes


def find_header(text: str) -> Header:
    """Choose the row and the delimiter that yield the most known columns."""
    candidates = [
        Header(delimiter, row_number, list(map(clean_cell, cells)), column_indexes)
        for delimiter in DELIMITERS
        for row_number, cells in islice(read_rows(text, delimiter), MAX_HEADER_ROW_NUMBER)
        if "email" in (column_indexes := map_columns(cells))
    ]
    if not candidates:
        raise InvalidRosterError(
            "No column is headed “Email”. Add a heading row, and save the file as CSV."
        )
    return max(candidates, key=lambda header: len(header.column_indexes))


def require_unique_headings(header: Header) -> None:
    headings = [normalize_keyword(cell) for cell in header.cells]
    for index in header.column_indexes.values():
        if headings.count(headings[index]) > 1:
            raise InvalidRosterError(
                f"Two columns are headed “{header.cells[index]}”. Rename or remove one."
            )


def contains_rows(cell: str, header: Header) -> bool:
    """An unclosed quote makes one cell of the rows after it, which would go unreported."""
    delimiter_count = len(header.cells) - 1
    return any(
        "@" in line and line.count(header.delimiter) >= delimiter_count
        for line in cell.splitlines()[1:]
    )


def read_data_rows(text: str, header: Header) -> Iterator[FileRow]:
    for row_number, raw_cells in islice(read_rows(text, header.delimiter), header.row_number, None):
        cells = list(map(clean_cell, raw_cells))
        if not any(cells) or cells == header.cells:
            continue
        if any(contains_rows(cell, header) for cell in raw_cells):
            raise InvalidRosterError(f"Row {row_number} opens a quote that it never closes.")
        values = {
            field: cells[index]
            for field, index in header.column_indexes.items()
            if index < len(cells) and cells[index]
        }
        yield FileRow(row_number, values, has_extra_cells=any(cells[len(header.cells) :]))


def parse_roster_file(content: bytes) -> RosterFile:
    text = decode_text_file(content)
    header = find_header(text)
    require_unique_headings(header)
    rows = list(islice(read_data_rows(text, header), MAX_ROW_COUNT + 1))
    if not rows:
        raise InvalidRosterError("The file has no people below its heading row.")
    if len(rows) > MAX_ROW_COUNT:
        raise InvalidRosterError(
            f"The file has more than {MAX_ROW_COUNT:,} people. Split it into smaller files."
        )
    used_indexes = header.column_indexes.values()
    return RosterFile(
        rows,
        [cell for index, cell in enumerate(header.cells) if cell and index not in used_indexes],
    )
