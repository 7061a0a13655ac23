"""Port search by code, name and alias, ignoring case, accents and punctuation."""

import re
import unicodedata
from dataclasses import dataclass
from functools import cache, lru_cache

from keelway.ports.catalog import Port, load_ports

# Letters that Unicode decomposition leaves unchanged, and characters that do not split a word.
_TRANSLITERATIONS = str.maketrans(
    {"ø": "o", "æ": "ae", "œ": "oe", "ł": "l", "đ": "d", "ð": "d", "þ": "th", "ı": "i"}
    | dict.fromkeys("'’‘`")
)
_ABBREVIATIONS = {"saint": "st", "sainte": "ste"}


@dataclass(frozen=True, slots=True)
class _IndexEntry:
    port: Port
    terms: str
    """Normalized names in the form `| first name | second name |`, for substring matching."""


def normalize_name(name: str) -> str:
    """Return `name` as lower-case words without accents, separated by single spaces."""
    decomposed = unicodedata.normalize("NFKD", name.casefold()).translate(_TRANSLITERATIONS)
    letters = "".join(character for character in decomposed if not unicodedata.combining(character))
    return " ".join(re.findall(r"[^\W_]+", letters))


@lru_cache(maxsize=512)
def search_ports(query: str) -> tuple[Port, ...]:
    """Return the ports that match `query`, best first; an empty query lists the major ports."""
    text = normalize_name(query)
    if not text:
        if query.strip():
            return ()
        return tuple(entry.port for entry in _build_index() if entry.port.size_rank == 0)

    code = text.replace(" ", "").upper()
    word_prefix = f" {text}"
    matches = [
        entry
        for entry in _build_index()
        if word_prefix in entry.terms or entry.port.code.startswith(code)
    ]
    matches.sort(key=lambda entry: _get_sort_key(entry, text, code))
    return tuple(entry.port for entry in matches)


def _get_sort_key(entry: _IndexEntry, text: str, code: str) -> tuple[bool, int, bool]:
    """Order exact matches first, then larger ports, then names that start with `text`."""
    is_exact = entry.port.code == code or f"| {text} |" in entry.terms
    return (not is_exact, entry.port.size_rank, not entry.terms.startswith(f"| {text}"))


@cache
def _build_index() -> tuple[_IndexEntry, ...]:
    ports = sorted(load_ports().values(), key=lambda port: (normalize_name(port.name), port.code))
    return tuple(_IndexEntry(port, _join_terms(port)) for port in ports)


def _join_terms(port: Port) -> str:
    names = [normalize_name(name) for name in (port.name, *port.aliases)]
    abbreviated = [
        " ".join(_ABBREVIATIONS.get(word, word) for word in name.split()) for name in names
    ]
    return f"| {' | '.join(dict.fromkeys(names + abbreviated))} |"
