"""Arithmetic on half-open time intervals."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import NamedTuple, Self


class Interval(NamedTuple):
    start: datetime
    end: datetime

    def overlaps(self, other: Self) -> bool:
        return self.start < other.end and other.start < self.end

    def contains(self, other: Self) -> bool:
        return self.start <= other.start and other.end <= self.end


def merge_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    """Return `intervals` in order, with overlapping and adjacent ones joined."""
    merged: list[Interval] = []
    for interval in sorted(intervals):
        if merged and interval.start <= merged[-1].end:
            merged[-1] = Interval(merged[-1].start, max(merged[-1].end, interval.end))
        else:
            merged.append(interval)
    return merged


def subtract_intervals(interval: Interval, removed_intervals: Iterable[Interval]) -> list[Interval]:
    remainders = []
    start = interval.start
    for removed in merge_intervals(filter(interval.overlaps, removed_intervals)):
        if start < removed.start:
            remainders.append(Interval(start, removed.start))
        start = removed.end
    if start < interval.end:
        remainders.append(Interval(start, interval.end))
    return remainders


def split_interval(interval: Interval, duration: timedelta) -> list[Interval]:
    """Fill `interval` from its start, dropping a remainder shorter than `duration`."""
    part_count = (interval.end - interval.start) // duration
    starts = [interval.start + index * duration for index in range(part_count)]
    return [Interval(start, start + duration) for start in starts]
