"""Discovery of the conventional modules of the feature packages."""

import pkgutil
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType
from typing import Literal

import pegwise


def import_feature_modules(
    module_name: Literal["models", "router", "tasks", "commands"],
) -> list[ModuleType]:
    """Import `pegwise.<feature>.<module_name>` from each feature that has it."""
    module_paths = [
        f"pegwise.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(pegwise.__path__)
        if package.ispkg
    ]
    return [import_module(path) for path in module_paths if find_spec(path)]
