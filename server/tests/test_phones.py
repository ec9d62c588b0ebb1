import pytest

from prontia.phones import InvalidPhoneError, format_phone, normalize_phone


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("(11) 95555-0142", "11955550142"),
        ("+55 11 95555 0142", "11955550142"),
        ("5511955550142", "11955550142"),
        ("011 3555.0142", "1135550142"),
        ("(55) 95555-0142", "55955550142"),
        ("+55 (55) 3555-0142", "5535550142"),
        ("+351 912 345 678", "+351912345678"),
    ],
)
def test_phone_is_normalized(text, expected):
    assert normalize_phone(text) == expected


@pytest.mark.parametrize("text", ["", "95555-0142", "+55 95555-0142", "11 9555x-0142", "1" * 14])
def test_incomplete_or_malformed_phone_is_rejected(text):
    with pytest.raises(InvalidPhoneError):
        normalize_phone(text)


@pytest.mark.parametrize(
    ("phone", "expected"),
    [("11955550142", "(11) 95555-0142"), ("+351912345678", "+351912345678")],
)
def test_phone_is_formatted(phone, expected):
    assert format_phone(phone) == expected
