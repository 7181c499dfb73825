"""Undoes what spreadsheets and typists do to a cell's text."""

import re
import unicodedata

from rosella.fields import collapse_whitespace

PHONE_FIELDS = ("phone", "emergency_contact_phone")
NUMERIC_FIELDS = (*PHONE_FIELDS, "payroll_id", "ndis_number")
EMPTY_MARKERS = {"", "-", "--", "\N{EN DASH}", "\N{EM DASH}", "n/a", "none", "nil", "null"}
NAME_FIELDS = {"name", "first_name", "last_name"}

# ="0412" and '0412 are the two ways to make a spreadsheet keep digits as text.
TEXT_GUARD_PATTERN = re.compile(r"""="(.*)"|'([+\d][\d ]*)""")
# A whole number that a cell format gave thousands separators or decimal places.
FORMATTED_INTEGER_PATTERN = re.compile(r"(\d+|\d{1,3}(?:,\d{3})+)(?:[.,]00?)?")
# An Australian mobile or landline number after a spreadsheet has stored it as a number.
PHONE_WITHOUT_ZERO_PATTERN = re.compile(r"[23478]\d{8}")
PHONE_WITHOUT_PLUS_PATTERN = re.compile(r"61[23478]\d{8}")
# Tells the suburb in "8 Wattle Ave Ashfield NSW" from the street in "8 Ashfield Rd".
AFTER_SUBURB_PATTERN = re.compile(r"\.?$|,|\s+(\d{4}|act|nsw|nt|qld|sa|tas|vic|wa)\b")
# A failed formula, or a long number whose digits were rounded away.
SPREADSHEET_ERROR_PATTERN = re.compile(r"#(N/A|NAME\?|[A-Z/0]{3,7}!)|^###+$|^\d([.,]\d+)?[Ee]\+\d+$")
# Control and formatting characters, which exports and text copied from a web page or a phone carry.
# Excel stores a control character as an escape such as _x000D_, which openpyxl does not decode.
INVISIBLE_CHARACTER_PATTERN = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]"
    r"|_x00[01][0-9A-F]_"
)


def clean_text(text: str) -> str:
    text = INVISIBLE_CHARACTER_PATTERN.sub("", text)
    text = unicodedata.normalize("NFC", text).replace("\N{NO-BREAK SPACE}", " ")
    text = "\n".join(text.strip().splitlines())
    match = TEXT_GUARD_PATTERN.fullmatch(text)
    return (match[2] or match[1]) if match else text


def remove_number_format(text: str) -> str:
    match = FORMATTED_INTEGER_PATTERN.fullmatch(text)
    return match[1].replace(",", "") if match else text


def restore_phone_prefix(phone: str) -> str:
    digits = phone.replace(" ", "")
    if PHONE_WITHOUT_ZERO_PATTERN.fullmatch(digits):
        return f"0{phone}"
    if PHONE_WITHOUT_PLUS_PATTERN.fullmatch(digits):
        return f"+{phone}"
    return phone


def is_spreadsheet_error(text: str) -> bool:
    return SPREADSHEET_ERROR_PATTERN.search(text) is not None


def join_name(name: str, first_name: str, last_name: str) -> str:
    """Beside a surname column, a "Name" column holds either the first name or the full name."""
    name = name or first_name
    has_last_name = f" {last_name} ".casefold() in f" {name.replace(',', ' ')} ".casefold()
    return name if has_last_name and name != first_name else f"{name} {last_name}".strip()


def join_address(address: str, suburb: str) -> str:
    """A shift shows only the address, so directions need the suburb in it."""
    _, found_suburb, remainder = address.casefold().rpartition(suburb.casefold())
    has_suburb = found_suburb and AFTER_SUBURB_PATTERN.match(remainder)
    return address if has_suburb else f"{address}, {suburb}"


def clean_row(text_by_field: dict[str, str]) -> dict[str, str]:
    """Return the row's non-empty texts, with the parts of its name, address and phone merged."""
    texts = {field: clean_text(text) for field, text in text_by_field.items()}
    texts = {
        field: text
        for field, text in texts.items()
        if field in NAME_FIELDS or text.casefold() not in EMPTY_MARKERS
    }
    if name := join_name(texts.pop("name", ""), texts.pop("first_name", ""), texts.pop("last_name", "")):
        texts["name"] = collapse_whitespace(name)
    if "address" in texts and "suburb" in texts:
        texts["address"] = join_address(texts["address"], texts["suburb"])
    if "mobile" in texts:
        texts["phone"] = texts.pop("mobile")
    for field in texts.keys() & NUMERIC_FIELDS:
        texts[field] = remove_number_format(texts[field])
    for field in texts.keys() & PHONE_FIELDS:
        texts[field] = restore_phone_prefix(texts[field])
    return texts
