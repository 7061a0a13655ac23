"""Update the catalogs in keelway/translations from the source, and list untranslated messages.

Usage: poetry run python -m scripts.update_translations
"""

from pathlib import Path

from babel.messages.catalog import Catalog
from babel.messages.extract import extract_from_dir
from babel.messages.pofile import read_po, write_po

from keelway.core.i18n import CATALOG_DIRECTORY, LANGUAGES, SOURCE_LANGUAGE

SOURCE_DIRECTORY = CATALOG_DIRECTORY.parent
TARGET_LANGUAGES = [language for language in LANGUAGES if language != SOURCE_LANGUAGE]


def extract_template() -> Catalog:
    """Collect the first argument of every `_()` call in the Python source."""
    template = Catalog()
    for filename, _line, message, *_rest in extract_from_dir(SOURCE_DIRECTORY):
        # Line numbers are omitted so that an unrelated edit does not change the catalogs.
        template.add(message, locations=[(Path(filename).as_posix(), 0)])
    return template


def read_catalog(language: str) -> Catalog:
    """Read the catalog of `language`, or return an empty one if it has no file yet."""
    path = CATALOG_DIRECTORY / f"{language}.po"
    if not path.exists():
        return Catalog(locale=language)
    with path.open("rb") as file:
        return read_po(file, locale=language, abort_invalid=True)


def update_catalog(language: str, template: Catalog) -> Catalog:
    catalog = read_catalog(language)
    catalog.update(template, no_fuzzy_matching=True)
    with (CATALOG_DIRECTORY / f"{language}.po").open("wb") as file:
        write_po(file, catalog, width=100, omit_header=True, ignore_obsolete=True)
    return catalog


def main() -> None:
    template = extract_template()
    for language in TARGET_LANGUAGES:
        for message in update_catalog(language, template):
            if message.id and not message.string:
                print(f"{language}: {message.id!r}")


if __name__ == "__main__":
    main()
