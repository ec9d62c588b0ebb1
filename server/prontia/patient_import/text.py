import re
import unicodedata


def build_comparison_key(text: str) -> str:
    """Reduce `text` to lower-case words without accents or punctuation."""
    decomposed_text = unicodedata.normalize("NFKD", text.casefold())
    unaccented_text = re.sub(r"[\u0300-\u036f'\u2019]", "", decomposed_text)
    return " ".join(re.findall(r"[^\W_]+", unaccented_text))
