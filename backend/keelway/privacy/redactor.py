"""Finds a person's address and name in a text."""

import re
from collections.abc import Iterable
from typing import Any

REPLACEMENT = "[…]"
# Latin letters and digits only: Chinese has no spaces between words.
_WORD_CHARACTER = "[0-9A-Za-zÀ-ɏ]"


class Redactor:
    """Replaces `email` and `name` as whole words, except within one of `retained_names`."""

    def __init__(self, email: str, name: str = "", retained_names: Iterable[str] = ()) -> None:
        self.search_terms = [email]
        # At one position, the first alternative that matches applies.
        alternatives = [re.escape(email)]
        if len(name) > 1:
            self.search_terms.append(name)
            if overlapping := [item for item in retained_names if name.lower() in item.lower()]:
                escaped_names = map(re.escape, sorted(overlapping, key=len, reverse=True))
                alternatives.append(f"(?P<retained>{'|'.join(escaped_names)})")
            alternatives.append(_build_name_pattern(name))
        self._pattern = re.compile(
            f"(?<!{_WORD_CHARACTER})(?:{'|'.join(alternatives)})(?!{_WORD_CHARACTER})",
            re.IGNORECASE,
        )

    def redact_text(self, text: str) -> str:
        return self._pattern.sub(lambda match: match[0] if match.lastgroup else REPLACEMENT, text)

    def redact_json(self, value: Any) -> Any:
        match value:
            case str():
                return self.redact_text(value)
            case list():
                return [self.redact_json(item) for item in value]
            case dict():
                return {key: self.redact_json(item) for key, item in value.items()}
            case _:
                return value


def _build_name_pattern(name: str) -> str:
    """A name of one Latin word needs a capital initial, so that "Will" does not match "will"."""
    if not re.fullmatch(f"{_WORD_CHARACTER}+", name):
        return re.escape(name)
    return f"(?-i:{re.escape(name[0].upper())}){re.escape(name[1:])}"
