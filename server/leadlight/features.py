"""Registers each feature's routes, socket handlers and background tasks."""

from importlib import import_module
from pkgutil import walk_packages

from apiflask import APIFlask
from flask import Blueprint

import leadlight

REGISTERED_MODULE_NAMES = {"models", "routes", "sockets", "tasks"}


def register_features(app: APIFlask) -> None:
    """Import those modules of every feature, and register the blueprints that `routes` define."""
    for module_info in walk_packages(leadlight.__path__, "leadlight."):
        module_name = module_info.name.rpartition(".")[2]
        if module_name not in REGISTERED_MODULE_NAMES:
            continue
        module = import_module(module_info.name)
        if module_name == "routes":
            for value in vars(module).values():
                if isinstance(value, Blueprint):
                    app.register_blueprint(value)
