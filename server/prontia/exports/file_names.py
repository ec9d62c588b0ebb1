import re

from prontia.ascii_text import convert_to_ascii

MAX_PART_LENGTH = 60


def build_file_name(*parts: object, extension: str) -> str:
    """Join `parts` into a name of lower-case ASCII letters, digits and hyphens."""
    text = " ".join(str(part)[:MAX_PART_LENGTH] for part in parts)
    words = re.findall(r"[a-z0-9]+", convert_to_ascii(text).lower())
    return f"{'-'.join(words)}.{extension}"
