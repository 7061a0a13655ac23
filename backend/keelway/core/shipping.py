"""Vessel types and the cargo that each can carry."""

from enum import StrEnum


class VesselType(StrEnum):
    BULK = "bulk"
    TANKER = "tanker"
    CONTAINER = "container"
    GENERAL = "general"
    TUG_BARGE = "tug_barge"


class Packaging(StrEnum):
    BULK = "bulk"
    BAGS = "bags"
    PALLETS = "pallets"
    CONTAINERS = "containers"
    BREAKBULK = "breakbulk"
    LIQUID = "liquid"


SUITABLE_VESSEL_TYPES: dict[Packaging, tuple[VesselType, ...]] = {
    Packaging.BULK: (VesselType.BULK, VesselType.GENERAL, VesselType.TUG_BARGE),
    Packaging.BAGS: (VesselType.BULK, VesselType.GENERAL, VesselType.TUG_BARGE),
    Packaging.PALLETS: (VesselType.GENERAL, VesselType.CONTAINER),
    Packaging.CONTAINERS: (VesselType.CONTAINER, VesselType.GENERAL, VesselType.TUG_BARGE),
    Packaging.BREAKBULK: (VesselType.GENERAL, VesselType.BULK, VesselType.TUG_BARGE),
    Packaging.LIQUID: (VesselType.TANKER, VesselType.TUG_BARGE),
}


def get_suitable_packagings(vessel_type: VesselType) -> list[Packaging]:
    return [packaging for packaging, types in SUITABLE_VESSEL_TYPES.items() if vessel_type in types]
