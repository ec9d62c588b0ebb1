import pytest

from prontia.console.errors import InvalidAmountError
from prontia.console.typed_values import format_working_day, parse_amount, parse_working_day


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("50,50", "50.50"),
        ("50.50", "50.50"),
        ("180", "180.0"),
        ("R$ 1.234,56", "1234.56"),
        ("r$1,234.56", "1234.56"),
    ],
)
def test_amount_is_read_as_typed(text, expected):
    assert parse_amount(text) == expected


@pytest.mark.parametrize("text", ["1.234", "1,234", "-5", "1e3", "12,34,56", "R$"])
def test_ambiguous_or_invalid_amount_is_rejected(text):
    with pytest.raises(InvalidAmountError):
        parse_amount(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("", ""),
        ("8-12", "08:00–12:00"),
        ("13:30 – 18:00; 08.00 to 12.00,", "08:00–12:00, 13:30–18:00"),
        ("8h às 12h e 13h30 ÀS 18h", "08:00–12:00, 13:30–18:00"),
    ],
)
def test_working_day_is_read_as_typed(text, expected):
    assert format_working_day(1, parse_working_day(1, text)) == expected


@pytest.mark.parametrize(
    ("text", "reason"),
    [("8", "not an interval"), ("12-8", "not before"), ("8-25", "hour"), ("8-12, 9-10", "overlap")],
)
def test_invalid_working_day_is_rejected(text, reason):
    with pytest.raises(ValueError, match=reason):
        parse_working_day(1, text)
