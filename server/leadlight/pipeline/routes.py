from uuid import UUID

from leadlight.accounts.authentication import create_authenticated_blueprint, get_caller
from leadlight.pipeline import leads, stages
from leadlight.pipeline.schemas import (
    BulkLeadMove,
    LeadFilter,
    LeadMove,
    LeadPage,
    LeadQuery,
    LeadResponse,
    StageDeleteQuery,
    StageOrderRequest,
    StagePage,
    StageRequest,
    StageResponse,
)

blueprint = create_authenticated_blueprint("pipeline")


@blueprint.get("/stages")
@blueprint.input(LeadFilter, location="query", arg_name="query")
@blueprint.output(StagePage)
def list_stages(query: LeadFilter) -> StagePage:
    return stages.list_stages(get_caller(), query)


@blueprint.post("/stages")
@blueprint.input(StageRequest, arg_name="body")
@blueprint.output(StageResponse, status_code=201)
def create_stage(body: StageRequest) -> StageResponse:
    return stages.create_stage(get_caller(), body.name)


@blueprint.patch("/stages/<uuid:stage_id>")
@blueprint.input(StageRequest, arg_name="body")
@blueprint.output(StageResponse)
def rename_stage(stage_id: UUID, body: StageRequest) -> StageResponse:
    return stages.rename_stage(get_caller(), stage_id, body.name)


@blueprint.put("/stages/order")
@blueprint.input(StageOrderRequest, arg_name="body")
@blueprint.output(StagePage)
def reorder_stages(body: StageOrderRequest) -> StagePage:
    return stages.reorder_stages(get_caller(), body.stage_ids)


@blueprint.delete("/stages/<uuid:stage_id>")
@blueprint.input(StageDeleteQuery, location="query", arg_name="query")
@blueprint.output({}, status_code=204)
def delete_stage(stage_id: UUID, query: StageDeleteQuery) -> str:
    stages.delete_stage(get_caller(), stage_id, query.move_to_stage_id)
    return ""


@blueprint.get("/leads")
@blueprint.input(LeadQuery, location="query", arg_name="query")
@blueprint.output(LeadPage)
def list_leads(query: LeadQuery) -> LeadPage:
    return leads.list_leads(get_caller(), query)


@blueprint.patch("/leads")
@blueprint.input(BulkLeadMove, arg_name="body")
@blueprint.output(LeadPage)
def move_leads(body: BulkLeadMove) -> LeadPage:
    return leads.move_leads(get_caller(), body.lead_ids, body.stage_id, body.stage_changed_at)


@blueprint.patch("/leads/<uuid:lead_id>")
@blueprint.input(LeadMove, arg_name="body")
@blueprint.output(LeadResponse)
def move_lead(lead_id: UUID, body: LeadMove) -> LeadResponse:
    return leads.move_lead(get_caller(), lead_id, body.stage_id)
