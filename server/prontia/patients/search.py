"""Conversion of a search query to a condition on `Patient.search_text`."""

import re

from sqlalchemy import ColumnElement, String, and_, func, true
from sqlmodel import col

from prontia.patients.models import Patient
from prontia.phones import InvalidPhoneError, normalize_phone

MAX_TERM_COUNT = 10

_PUNCTUATION = r"\s.,;:'\u2019\"()/+\u2010-\u2015-"
# A number continues across punctuation, as in "(11) 95555-0142". A word ends at it.
_TERM_PATTERN = re.compile(rf"(?P<number>\+?[0-9][0-9{_PUNCTUATION}]*)|[^0-9{_PUNCTUATION}]+")


def split_search_terms(query: str) -> list[str]:
    # A number copied from a contacts app is wrapped in invisible direction marks.
    visible_query = re.sub(r"[\u200e\u200f\u202a-\u202e]", "", query)
    terms = [
        _normalize_number(match[0]) if match["number"] else match[0]
        for match in _TERM_PATTERN.finditer(visible_query)
    ]
    return terms[:MAX_TERM_COUNT]


def build_search_condition(query: str) -> ColumnElement[bool]:
    """Match the patients whose name, phone or CPF contains each term of `query`."""
    return and_(true(), *(_build_term_condition(term) for term in split_search_terms(query)))


def _normalize_number(text: str) -> str:
    try:
        return normalize_phone(text)
    except InvalidPhoneError:
        return re.sub(r"^\+55|[^0-9]", "", text)


def _build_term_condition(term: str) -> ColumnElement[bool]:
    # Escaping comes last, because normalize_text converts full-width characters to wildcards.
    escaped_term = func.regexp_replace(
        func.normalize_text(term), r"[%_\\]", r"\\\&", "g", type_=String
    )
    return col(Patient.search_text).contains(escaped_term)
