from apiflask import APIBlueprint
from sqlalchemy import select

from leadlight.database import db
from leadlight.schemas import ResponseSchema

blueprint = APIBlueprint("health", __name__)


class HealthResponse(ResponseSchema):
    status: str


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def check_health() -> HealthResponse:
    db.session.execute(select(1))
    return HealthResponse(status="ok")
