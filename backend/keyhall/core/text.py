def truncate_text(text: str, max_length: int) -> str:
    """Return at most `max_length` characters, the last an ellipsis if any were removed."""
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"
