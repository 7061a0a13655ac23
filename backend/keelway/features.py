"""Finds each feature's conventional modules, so that a new feature needs no registration."""

import pkgutil
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType

import keelway


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import `keelway.<feature>.<module_name>` for every feature that has that module."""
    names = [
        f"keelway.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(keelway.__path__)
        if package.ispkg
    ]
    return [import_module(name) for name in names if find_spec(name)]
