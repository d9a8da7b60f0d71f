from dev.app import create_dev_app
from leadlight.jobs import celery_app

create_dev_app()
celery = celery_app
