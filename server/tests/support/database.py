from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app
from sqlalchemy import func, select

from leadlight.database import db


def reload(model):
    db.session.refresh(model)
    return model


def load_all(model_class, **filters):
    statement = select(model_class).filter_by(**filters)
    return db.session.scalars(statement.execution_options(populate_existing=True)).all()


def count_rows(model_class, **filters):
    return db.session.scalar(select(func.count()).select_from(model_class).filter_by(**filters))


def run_concurrently(functions):
    """Start every function at once, each with its own thread and database session."""
    app = current_app._get_current_object()
    barrier = Barrier(len(functions))
    db.session.commit()

    def run_function(function):
        with app.app_context():
            barrier.wait()
            return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
