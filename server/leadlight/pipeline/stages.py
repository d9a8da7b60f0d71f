"""A workspace's stages: four fixed system stages and up to twelve custom ones."""

from uuid import UUID

from sqlalchemy import func, select, update

from leadlight.caller import Caller
from leadlight.change_log.entity_type import EntityType
from leadlight.change_log.service import commit_changes, record_bulk_change
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.errors import ApiError, InvalidFieldError, require_found
from leadlight.pagination import fetch_rows
from leadlight.pipeline.leads import LEAD, build_lead_conditions
from leadlight.pipeline.models import Lead, Stage, SystemStage
from leadlight.pipeline.schemas import LeadFilter, StagePage, StageResponse
from leadlight.text import fold_case

MAX_CUSTOM_STAGES = 12

SYSTEM_STAGE_NAMES = {
    SystemStage.DM_SENT: "DM sent",
    SystemStage.EMAIL_GIVEN: "Email given",
    SystemStage.FREEBIE_OPENED: "Freebie opened",
    SystemStage.BOUGHT: "Bought",
}

STAGE = EntityType("stage", "stage.updated")


def create_system_stages(workspace_id: UUID) -> None:
    db.session.add_all(
        Stage(workspace_id=workspace_id, name=name, position=position, system_key=system_key)
        for position, (system_key, name) in enumerate(SYSTEM_STAGE_NAMES.items())
    )
    db.session.flush()


def list_stages(caller: Caller, lead_filter: LeadFilter | None = None) -> StagePage:
    lead_filter = lead_filter or LeadFilter()
    # The tag join runs once for all stages. Without one, each stage counts its own index range.
    leads = (
        select(Lead.stage_id)
        .where(*build_lead_conditions(caller.workspace_id, lead_filter))
        .cte()
        .prefix_with("MATERIALIZED" if lead_filter.tag else "NOT MATERIALIZED")
    )
    lead_count = select(func.count()).where(leads.c.stage_id == Stage.id)
    rows = fetch_rows(
        select(
            Stage.id,
            Stage.name,
            Stage.position,
            Stage.system_key,
            Stage.system_key.is_not(None).label("system"),
            lead_count.correlate(Stage).label("lead_count"),
        )
        .where(Stage.workspace_id == caller.workspace_id)
        .order_by(Stage.position)
    )
    return StagePage(items=rows, revision=caller.revision)


def create_stage(caller: Caller, name: str) -> StageResponse:
    """Insert a custom stage just before Bought."""
    stages = _lock_stages(caller)
    if len(stages) - len(SystemStage) >= MAX_CUSTOM_STAGES:
        message = f"a workspace has at most {MAX_CUSTOM_STAGES} custom stages"
        raise InvalidFieldError("name", message, code="too_many_stages")
    _require_unused_name(stages, name)
    stage = Stage(workspace_id=caller.workspace_id, name=name)
    stages.insert([other.system_key for other in stages].index(SystemStage.BOUGHT), stage)
    db.session.add(stage)
    _commit_stages(caller, stages)
    return _get_stage_response(caller, stage.id)


def rename_stage(caller: Caller, stage_id: UUID, name: str) -> StageResponse:
    stages = _lock_stages(caller)
    stage = _get_custom_stage(stages, stage_id)
    _require_unused_name([other for other in stages if other is not stage], name)
    stage.name = name
    _commit_stages(caller, stages)
    return _get_stage_response(caller, stage_id)


def reorder_stages(caller: Caller, stage_ids: list[UUID]) -> StagePage:
    stages = _lock_stages(caller)
    ordered_stages = [_get_stage(stages, stage_id) for stage_id in stage_ids]
    if sorted(stage_ids) != sorted(stage.id for stage in stages):
        raise InvalidFieldError("stageIds", "must list every stage once", code="stages_changed")
    if [stage.system_key for stage in ordered_stages if stage.system_key] != list(SystemStage):
        raise InvalidFieldError("stageIds", "system stages must keep their relative order")
    _commit_stages(caller, ordered_stages)
    return list_stages(caller)


def delete_stage(caller: Caller, stage_id: UUID, destination_id: UUID) -> None:
    stages = _lock_stages(caller)
    stage = _get_custom_stage(stages, stage_id)
    if _get_stage(stages, destination_id) is stage:
        raise InvalidFieldError("moveToStageId", "must differ from the deleted stage")
    # Waits for moves into this stage that are in progress, and blocks later ones.
    db.session.refresh(stage, with_for_update=True)
    db.session.execute(
        update(Lead)
        .filter_by(stage_id=stage_id)
        .values(stage_id=destination_id, stage_changed_at=get_current_time())
    )
    record_bulk_change(caller.workspace_id, LEAD)
    stages.remove(stage)
    db.session.delete(stage)
    _commit_stages(caller, stages)


def _lock_stages(caller: Caller) -> list[Stage]:
    """Serialise edits on one fixed stage, then read the list as the previous edit left it."""
    in_workspace = select(Stage).filter_by(workspace_id=caller.workspace_id)
    first_stage = in_workspace.filter_by(system_key=SystemStage.DM_SENT)
    db.session.execute(first_stage.with_for_update(key_share=True))
    return list(db.session.scalars(in_workspace.order_by(Stage.position)))


def _commit_stages(caller: Caller, ordered_stages: list[Stage]) -> None:
    for position, stage in enumerate(ordered_stages):
        stage.position = position
    record_bulk_change(caller.workspace_id, STAGE)
    commit_changes()


def _get_stage(stages: list[Stage], stage_id: UUID) -> Stage:
    return require_found(next((stage for stage in stages if stage.id == stage_id), None), "Stage")


def _get_custom_stage(stages: list[Stage], stage_id: UUID) -> Stage:
    stage = _get_stage(stages, stage_id)
    if stage.system_key is not None:
        raise ApiError(422, "system_stage", "A system stage cannot be renamed or deleted")
    return stage


def _get_stage_response(caller: Caller, stage_id: UUID) -> StageResponse:
    matches = (stage for stage in list_stages(caller).items if stage.id == stage_id)
    return require_found(next(matches, None), "Stage")


def _require_unused_name(stages: list[Stage], name: str) -> None:
    if any(stage.folded_name == fold_case(name) for stage in stages):
        raise InvalidFieldError("name", "another stage has this name", code="stage_name_taken")
