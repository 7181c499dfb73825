"""The columns of each import, and the header spellings that select them."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Column:
    field: str
    header: str
    synonyms: tuple[str, ...] = ()
    is_required: bool = False
    is_in_template: bool = True


NAME_PART_COLUMNS = (
    Column("first_name", "First name", ("Given name", "Given names", "First"), is_in_template=False),
    Column("last_name", "Last name", ("Surname", "Family name", "Last"), is_in_template=False),
)

WORKER_COLUMNS = (
    Column(
        "name",
        "Name",
        ("Full name", "Worker", "Worker name", "Employee", "Employee name", "Staff name"),
        is_required=True,
    ),
    *NAME_PART_COLUMNS,
    Column("email", "Email", ("Email address", "Work email"), is_required=True),
    Column("phone", "Phone", ("Phone number", "Phone no", "Telephone", "Contact number")),
    Column(
        "mobile",
        "Mobile",
        ("Mobile number", "Mobile no", "Mobile phone", "Mobile phone number"),
        is_in_template=False,
    ),
    Column(
        "payroll_id",
        "Payroll ID",
        ("Payroll number", "Payroll no", "Employee ID", "Employee number", "Employee no", "Staff ID"),
    ),
    Column(
        "screening_expiry_date",
        "Screening expiry date",
        (
            "Screening expiry",
            "Screening expires",
            "Worker screening expiry",
            "Worker screening expiry date",
            "NDIS screening expiry",
            "NDIS screening expiry date",
            "NDIS worker screening expiry",
            "NDIS worker screening expiry date",
        ),
    ),
)

PARTICIPANT_COLUMNS = (
    Column(
        "name",
        "Name",
        ("Full name", "Participant", "Participant name", "Client", "Client name"),
        is_required=True,
    ),
    *NAME_PART_COLUMNS,
    Column(
        "address",
        "Address",
        ("Street address", "Home address", "Residential address"),
        is_required=True,
    ),
    Column("suburb", "Suburb", ("Town", "City", "Suburb/town")),
    Column("support_summary", "Support summary", ("Summary", "Support needs", "Supports")),
    Column("safety_alerts", "Safety alerts", ("Safety alert", "Alerts", "Medical alerts", "Risks")),
    Column("emergency_contact_name", "Emergency contact name", ("Emergency contact", "Next of kin")),
    Column(
        "emergency_contact_phone",
        "Emergency contact phone",
        (
            "Emergency contact number",
            "Emergency contact phone number",
            "Emergency contact mobile",
            "Emergency phone",
            "Next of kin phone",
        ),
    ),
    Column("ndis_number", "NDIS number", ("NDIS no", "NDIS", "NDIS ID", "NDIS participant number")),
)


def list_template_headers(columns: tuple[Column, ...]) -> list[str]:
    return [column.header for column in columns if column.is_in_template]
