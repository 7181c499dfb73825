from datetime import date

from sqlalchemy import delete, select

from rosella.database import db
from rosella.errors import NotFoundError, RuleError
from rosella.live_updates import publish_change
from rosella.models.organisation import Organisation
from rosella.models.public_holiday import PublicHolidayOverride
from rosella.public_holidays.holiday_calendar import HolidayCalendar, PublicHoliday


class AlreadyPublicHolidayError(RuleError):
    code = "already_public_holiday"


def load_holiday_calendar(organisation: Organisation) -> HolidayCalendar:
    overrides = db.session.scalars(select(PublicHolidayOverride).filter_by(org_id=organisation.id))
    return HolidayCalendar(
        organisation.state, {override.local_date: override.added_name for override in overrides}
    )


def list_public_holidays(organisation: Organisation, year: int) -> list[PublicHoliday]:
    return load_holiday_calendar(organisation).list_holidays(date(year, 1, 1), date(year, 12, 31))


def get_public_holiday(organisation: Organisation, day: date) -> PublicHoliday:
    holiday = load_holiday_calendar(organisation).find_holiday(day)
    if holiday is None:
        raise NotFoundError(f"date={day} is not a public holiday")
    return holiday


def delete_override(organisation: Organisation, day: date) -> None:
    db.session.execute(delete(PublicHolidayOverride).filter_by(org_id=organisation.id, local_date=day))
    publish_change("organisation", organisation.id, org_id=organisation.id)


def replace_override(organisation: Organisation, day: date, added_name: str | None) -> None:
    delete_override(organisation, day)
    db.session.add(PublicHolidayOverride(org_id=organisation.id, local_date=day, added_name=added_name))


def add_public_holiday(organisation: Organisation, day: date, name: str) -> PublicHoliday:
    """Add a whole day, which replaces an evening holiday on that date."""
    if load_holiday_calendar(organisation).is_whole_day_holiday(day):
        raise AlreadyPublicHolidayError(
            f"date={day} is already a public holiday", name=get_public_holiday(organisation, day).name
        )
    replace_override(organisation, day, name)
    return get_public_holiday(organisation, day)


def remove_public_holiday(organisation: Organisation, day: date) -> None:
    if get_public_holiday(organisation, day).is_added:
        delete_override(organisation, day)
    else:
        replace_override(organisation, day, added_name=None)


def restore_public_holiday(organisation: Organisation, day: date) -> None:
    if get_public_holiday(organisation, day).is_removed:
        delete_override(organisation, day)
