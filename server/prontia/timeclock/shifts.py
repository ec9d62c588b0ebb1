"""The pairing of clock entries into shifts, and the hours that each shift counts."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from prontia.clock import get_now
from prontia.timeclock.models import ClockEntry, ClockKind

MAX_SHIFT_DURATION = timedelta(hours=13)


class ShiftFlag(StrEnum):
    TOO_LONG = "too_long"
    MISSING_IN = "missing_in"
    MISSING_OUT = "missing_out"


class PartialEntry(NamedTuple):
    """The columns of ClockEntry that shifts use. They load much faster than ORM objects."""

    user_id: UUID
    id: UUID
    kind: ClockKind
    at: datetime
    accepted: bool
    is_counted: bool
    confirmed_shift_start: datetime | None


ShiftEntry = ClockEntry | PartialEntry


class Shift:
    def __init__(self, entries: list[ShiftEntry], *, is_latest: bool) -> None:
        """`entries` is a clock-in and a clock-out, or only one of them."""
        first_entry, last_entry = entries[0], entries[-1]
        self.entries = entries
        self.start = first_entry.at if first_entry.kind is ClockKind.IN else None
        self.end = last_entry.at if last_entry.kind is ClockKind.OUT else None
        self.flag = self._find_flag(is_latest)

    @property
    def is_confirmed(self) -> bool:
        return self.start is not None and self.start == self.entries[-1].confirmed_shift_start

    @property
    def worked_minutes(self) -> int:
        """Ignore seconds, so that the result agrees with the times that a timesheet shows."""
        if self.start is None or self.end is None or self.flag is not None:
            return 0
        return int(self.end.timestamp() // 60 - self.start.timestamp() // 60)

    def _find_flag(self, is_latest: bool) -> ShiftFlag | None:
        if self.start is None:
            return ShiftFlag.MISSING_IN
        is_too_long = (self.end or get_now()) - self.start > MAX_SHIFT_DURATION
        if self.end is None:
            return ShiftFlag.MISSING_OUT if is_too_long or not is_latest else None
        return ShiftFlag.TOO_LONG if is_too_long and not self.is_confirmed else None


def build_shifts(entries: Iterable[ShiftEntry]) -> list[Shift]:
    """Pair one user's `entries`, given in time order. Only a correction breaks the alternation."""
    groups: list[list[ShiftEntry]] = []
    for entry in entries:
        if not entry.is_counted:
            continue
        if entry.kind is ClockKind.OUT and groups and groups[-1][-1].kind is ClockKind.IN:
            groups[-1].append(entry)
        else:
            groups.append([entry])
    return [Shift(group, is_latest=group is groups[-1]) for group in groups]
