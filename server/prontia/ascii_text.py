import unicodedata


def convert_to_ascii(text: str) -> str:
    """Remove accents, and drop the characters that have no ASCII form."""
    return unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
