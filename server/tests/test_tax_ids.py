import pytest

from prontia.tax_ids import InvalidTaxIdError, format_tax_id, normalize_tax_id

EXAMPLES = [
    ("012.345.678-90", "01234567890"),
    ("11.222.333/0001-81", "11222333000181"),
    ("12.ABC.345/01DE-35", "12ABC34501DE35"),
]


@pytest.mark.parametrize(("formatted", "stored"), EXAMPLES)
def test_tax_id_is_stored_in_upper_case_without_punctuation(formatted, stored):
    assert normalize_tax_id(f" {formatted.lower()} ") == stored


@pytest.mark.parametrize(("formatted", "stored"), EXAMPLES)
def test_tax_id_is_formatted(formatted, stored):
    assert format_tax_id(stored) == formatted


@pytest.mark.parametrize(
    "text", ["", "012.345.678-91", "1234567890", "111.111.111-11", "0" * 14, "12ABC34501DE36"]
)
def test_invalid_tax_id_is_rejected(text):
    with pytest.raises(InvalidTaxIdError):
        normalize_tax_id(text)
