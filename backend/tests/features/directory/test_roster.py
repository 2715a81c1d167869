import csv
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from keyhall.features.accounts.models import Invitation, OutgoingMail, Team
from keyhall.features.directory.service.roster import INVITATION_BATCH_SIZE
from keyhall.features.directory.service.roster_file import InvalidRosterError, parse_roster_file
from tests.features.accounts.factories import create_invitation, create_profile, create_team
from tests.support.database import list_records

ROSTER = (
    "Name,Email,Role,Office,Team\n"
    "Marián Kováč,marian@brokerage.example,Staff,downtown,Luxury\n"
    "Zoë Adler,zoe@brokerage.example,,,luxury\n"
)


def post_roster(client, content, action="preview"):
    file = io.BytesIO(content.encode() if isinstance(content, str) else content)
    return client.post(f"/roster/{action}", data={"file": (file, "roster.csv")})


def list_values(content):
    return [row.values for row in parse_roster_file(content).rows]


@pytest.mark.parametrize(
    "content",
    [
        b"\xef\xbb\xbfName,Email\r\nZo\xc3\xab,z@b.example\r\n",
        b"Name;Email\r\nZo\xeb;z@b.example\r\n",
        "Name\tEmail\r\nZoë\tz@b.example\r\n".encode("utf-16"),
        " E-MAIL ADDRESS ,full_name\nz@b.example , Zoë\n".encode(),
        'sep=;\n"Name";"Email"\n"Zoë";"z@b.example"'.encode(),
        "Roster, spring\n,\nName,Email\n,\nZoë,z@b.example\n\n,\n".encode(),
        "Name,Email\nZoe\u0308,z@b.example".encode(),
        "Name,Email\rZoë,z@b.example\r".encode(),
    ],
)
def test_saved_variant_reads_like_clean_file(content):
    assert list_values(content) == [{"email": "z@b.example", "name": "Zoë"}]


@given(
    st.lists(st.text("aé覆斤,;\"'|", min_size=1, max_size=8), min_size=1, max_size=4),
    st.sampled_from(",;\t"),
)
def test_written_names_are_read_back(names, delimiter):
    text = io.StringIO()
    rows = [["Name", "Email"], *([name, "a@b.example"] for name in names)]
    csv.writer(text, delimiter=delimiter).writerows(rows)

    assert [values["name"] for values in list_values(text.getvalue().encode())] == names


@pytest.mark.parametrize(
    ("content", "explanation"),
    [
        (b"", "No column is headed"),
        (b"PK\x03\x04\x81\x8d\x00", "save the file as CSV"),
        (b"Name,Email\n", "no people"),
        (b"Email,Email\na@b.example,c@b.example", "Two columns"),
        (b'Name,Email\n"Zoe,z@b.example\nAl,a@b.example\n', "Row 2 opens a quote"),
        (b"Email\n" + b"a@b.example\n" * 5001, "more than 5,000"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_unusable_file_is_explained(content, explanation):
    with pytest.raises(InvalidRosterError, match=explanation):
        parse_roster_file(content)


def test_name_keeps_its_non_joiner():
    name = "حسن\N{ZERO WIDTH NON-JOINER}زاده"

    assert list_values(f"Name,Email\n{name},a@b.example".encode())[0]["name"] == name


def test_file_at_row_limit_is_read():
    assert len(list_values(b"Email\n" + b"a@b.example\n" * 5000)) == 5000


def test_oversized_file_is_refused(admin_client):
    assert post_roster(admin_client, "x" * 3_000_000).status_code == 413


def test_preview_writes_nothing(admin_client):
    post_roster(admin_client, ROSTER)

    assert list_records(Invitation) + list_records(OutgoingMail) + list_records(Team) == []


def test_preview_joins_first_and_last_name(admin_client):
    report = post_roster(admin_client, "Last Name,First Name,Email\nAdler,Zoë,z@b.example").json

    assert report["invitees"][0]["name"] == "Zoë Adler"


def test_preview_names_ignored_columns(admin_client):
    report = post_roster(admin_client, "Email,License\nz@b.example,0042").json

    assert report["ignoredColumns"] == ["License"]


@pytest.mark.parametrize(
    ("row", "explanation"),
    [
        ("Al,,,,", "missing"),
        ("Al,al@,,,", "valid email"),
        ("Al,al@b.example,Owner,,", "“Owner” isn’t a role"),
        ("Al,al@b.example,,Uptown,", "no office named “Uptown”"),
        ("Lee, Al,al@b.example,,,Luxury", "more cells"),
        (f"{'A' * 101},al@b.example,,,", "longer than 100"),
    ],
)
def test_preview_names_invalid_row(admin_client, row, explanation):
    [remark] = post_roster(admin_client, f"{ROSTER}\n{row}").json["invalidRows"]

    assert (remark["rowNumber"], explanation in remark["message"]) == (5, True)


def test_preview_lists_each_missing_office_once(admin_client):
    rows = ["Email,Office", "a@b.example,Uptown", "b@b.example,UPTOWN", "c@b.example,Downtown"]

    assert post_roster(admin_client, "\n".join(rows)).json["missingOffices"] == ["Uptown"]


@pytest.mark.parametrize("role", ["STAFF", "Staff.", "Ｓｔａｆｆ"])  # noqa: RUF001
def test_role_is_read_without_case_or_punctuation(admin_client, role):
    report = post_roster(admin_client, f"Email,Role\na@b.example,{role}").json

    assert report["invitees"][0]["role"] == "staff"


def test_import_invites_every_batch(admin_client):
    emails = [f"hire{index}@b.example" for index in range(INVITATION_BATCH_SIZE + 1)]

    post_roster(admin_client, "\n".join(["Email", *emails]), "import")

    assert {invitation.email for invitation in list_records(Invitation)} == set(emails)


def test_preview_skips_known_and_repeated_addresses(admin_client, agent):
    emails = [agent.email, create_profile(active=False).email, create_invitation().email]

    report = post_roster(admin_client, "\n".join(["Email", *emails, "a@b.example", "A@B.example"]))

    assert [remark["message"] for remark in report.json["skippedRows"]] == [
        "Already has an account.",
        "Has a deactivated account.",
        "Already invited.",
        "Same address as row 5.",
    ]


def test_import_invites_with_role_office_and_existing_team(admin_client, office):
    team = create_team(name="LUXURY")

    post_roster(admin_client, ROSTER, "import")

    [invitation] = list_records(Invitation, Invitation.name == "Marián Kováč")
    assert (invitation.role, invitation.office_id, invitation.team_id) == (
        "staff",
        office.id,
        team.id,
    )


def test_import_creates_new_team_once(admin_client):
    post_roster(admin_client, ROSTER, "import")

    assert [team.name for team in list_records(Team)] == ["Luxury"]


def test_repeated_import_mails_each_person_once(admin_client, services, run_tasks):
    for _ in range(2):
        post_roster(admin_client, ROSTER, "import")
    run_tasks()

    assert len(services.mailer.messages) == 2
