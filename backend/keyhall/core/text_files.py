# For a file without a byte-order mark, in order. Excel's plain "CSV" is the second.
ENCODINGS = ["utf-8", "windows-1252"]


def decode_text_file(content: bytes) -> str:
    # Imported here because Beautiful Soup would add 2 MB to every worker.
    from bs4.dammit import UnicodeDammit

    return UnicodeDammit(content, user_encodings=ENCODINGS).unicode_markup or ""
