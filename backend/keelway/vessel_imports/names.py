"""Maps the names of vessel types and flags, as fleet lists write them, to their codes."""

from functools import cache

from babel import Locale

from keelway.core.i18n import LANGUAGES, _
from keelway.core.schemas import COUNTRY_CODES
from keelway.core.shipping import VesselType
from keelway.ports.search import normalize_name

MAX_NAME_LENGTH = 100

# The names in an export, which are recognized in every language.
TYPE_LABELS = {
    VesselType.BULK: _("Bulk carrier"),
    VesselType.TANKER: _("Tanker"),
    VesselType.CONTAINER: _("Container ship"),
    VesselType.GENERAL: _("General cargo"),
    VesselType.TUG_BARGE: _("Tug and barge"),
}

_TYPE_NAMES = {
    VesselType.BULK: "bulk, bulker, bulk carrier, dry bulk, dry bulk carrier, ore carrier, "
    "handysize, handymax, supramax, ultramax, kamsarmax, capesize, newcastlemax, "
    "granelero, graneleiro, curah, 散货船",
    VesselType.TANKER: "tanker, oil tanker, crude tanker, crude oil tanker, product tanker, "
    "products tanker, oil products tanker, chemical tanker, oil/chemical tanker, "
    "chemical/products tanker, aframax, suezmax, vlcc, petrolero, petroleiro, 油轮",
    VesselType.CONTAINER: "container, containership, container vessel, container carrier, "
    "portacontenedores, porta-contêineres, peti kemas, 集装箱船",
    VesselType.GENERAL: "general, general cargo, general cargo ship, multipurpose, mpp, "
    "breakbulk, carga general, carga geral, kargo umum, 杂货船",
    VesselType.TUG_BARGE: "tug_barge, tug and barge, barge, atb, itb, barcaza, barcaça, "
    "tongkang, 驳船",
}
# Common names that differ from CLDR's.
_FLAG_NAMES = {
    "AG": "Antigua and Barbuda, Antigua",
    "GB": "UK, Great Britain",
    "HK": "Hong Kong",
    "KR": "Korea, Republic of Korea",
    "MH": "Marshall Is",
    "TR": "Turkey",
    "US": "USA, United States of America",
    "VC": "Saint Vincent and the Grenadines, St Vincent",
}


def _build_key(name: str) -> str:
    return normalize_name(name[:MAX_NAME_LENGTH]).replace(" ", "")


_TYPES_BY_KEY = {
    _build_key(name): vessel_type
    for vessel_type, names in _TYPE_NAMES.items()
    for name in (*names.split(","), *map(TYPE_LABELS[vessel_type].render, LANGUAGES))
}


def find_vessel_type(name: str) -> VesselType | None:
    return _TYPES_BY_KEY.get(_build_key(name))


def find_country_code(name_or_code: str) -> str | None:
    return _load_country_codes().get(_build_key(name_or_code))


@cache
def _load_country_codes() -> dict[str, str]:
    territories = [Locale(language).territories for language in LANGUAGES]
    return {
        _build_key(name): code
        for code in sorted(COUNTRY_CODES)
        for name in (
            code,
            *(names.get(code, code) for names in territories),
            *_FLAG_NAMES.get(code, code).split(","),
        )
    }
