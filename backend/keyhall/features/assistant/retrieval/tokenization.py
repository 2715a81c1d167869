"""Normalizes questions, articles and glossary entries to the same stems."""

import re
import unicodedata
from functools import lru_cache
from importlib.resources import files

import Stemmer

_WORD = re.compile(r"\d+(?:[/,.]\d+)+|[^\W_]+(?:&[^\W_]+)?")
_LINK_TARGET = re.compile(r"\]\([^)\s]*\)")
_APOSTROPHE_SUFFIX = re.compile(r"['’](?:s|d|ll|m|re|ve)\b")
_APOSTROPHE = re.compile(r"['’]")
_DIACRITIC = re.compile(r"[\u0300-\u036f]")
_RATIO = re.compile(r"\b(\d\d?)/(\d\d?)\b")
# Lowercased, it would be a stop word.
_IT_DEPARTMENT = re.compile(r"\bIT\b")
# Omitted so that the phrase "change my password" matches "change the password".
_DETERMINERS = frozenset({"a", "an", "the", "my", "your", "our", "their", "his", "her", "its"})


def read_data_lines(file_name: str) -> list[str]:
    """Return the lines of `data/<file_name>` without comments and blank lines."""
    text = (files(__package__) / "data" / file_name).read_text(encoding="utf-8")
    return [line for line in text.splitlines() if line and not line.startswith("#")]


def read_data_words(file_name: str) -> frozenset[str]:
    return frozenset(word for line in read_data_lines(file_name) for word in line.split())


STOP_WORDS = read_data_words("stop_words.txt")
_BASE_FORMS = {
    form: base_form
    for base_form, *forms in map(str.split, read_data_lines("word_forms.txt"))
    for form in forms
}
_UNSTEMMED_WORDS = read_data_words("unstemmed_words.txt")


def split_words(text: str) -> list[str]:
    """Return the lowercase words of `text`, without determiners, accents and possessives."""
    # Articles often state a fee as a bare amount; the glossary links "fee" to "usd".
    text = _LINK_TARGET.sub(" ", text).replace("%", " percent ").replace("$", " usd ")
    text = _RATIO.sub(_label_split, text)
    if not text.isupper():
        text = _IT_DEPARTMENT.sub("infotech", text)
    if not text.isascii():
        text = _DIACRITIC.sub("", unicodedata.normalize("NFKD", text))
    text = _APOSTROPHE.sub("", _APOSTROPHE_SUFFIX.sub("", text.lower()))
    return [word for word in _WORD.findall(text) if word not in _DETERMINERS]


def _label_split(ratio: re.Match[str]) -> str:
    """Articles often state a commission split, such as 70/30, without the word."""
    return f"{ratio[0]} split" if int(ratio[1]) + int(ratio[2]) == 100 else ratio[0]


@lru_cache(maxsize=20_000)
def stem_word(word: str) -> str:
    word = _BASE_FORMS.get(word, word)
    for candidate in (word, word.removesuffix("s")):
        if candidate in _UNSTEMMED_WORDS:
            return f"{candidate}_"
    # A Stemmer instance is not thread-safe, so none is shared.
    stem: str = Stemmer.Stemmer("english", 0).stemWord(word.replace(",", ""))
    return stem


def build_term(text: str) -> str:
    """Return the index term of a word or phrase: its stems joined by spaces."""
    return " ".join(map(stem_word, split_words(text)))
