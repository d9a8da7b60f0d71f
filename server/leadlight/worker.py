"""The production entry point for Celery's worker and beat."""

from leadlight.jobs import celery_app
from leadlight.production import create_production_app

create_production_app()
celery = celery_app
