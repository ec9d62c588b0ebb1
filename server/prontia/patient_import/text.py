import re
import unicodedata

_ACCENT_OR_APOSTROPHE_PATTERN = re.compile(r"[\u0300-\u036f'\u2019]")
_WORD_PATTERN = re.compile(r"[^\W_]+")


def build_comparison_key(text: str) -> str:
    """Reduce `text` to lower-case words without accents or punctuation."""
    decomposed_text = unicodedata.normalize("NFKD", text.casefold())
    unaccented_text = _ACCENT_OR_APOSTROPHE_PATTERN.sub("", decomposed_text)
    return " ".join(_WORD_PATTERN.findall(unaccented_text))
