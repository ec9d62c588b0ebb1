import re
import unicodedata

MAX_PART_LENGTH = 60


def build_file_name(*parts: object, extension: str) -> str:
    """Join `parts` into a name of lower-case ASCII letters, digits and hyphens."""
    text = " ".join(str(part)[:MAX_PART_LENGTH] for part in parts)
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    words = re.findall(r"[a-z0-9]+", ascii_text.lower())
    return f"{'-'.join(words)}.{extension}"
