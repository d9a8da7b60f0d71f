from uuid import UUID

from flask import flash, render_template, request
from flask.typing import ResponseReturnValue

from leadlight.accounts.connections import get_connections
from leadlight.accounts.service import require_owner
from leadlight.automations import resuming, service
from leadlight.automations.models import DEFAULT_REMINDER_MESSAGE
from leadlight.automations.schemas import AutomationRequest
from leadlight.console.access import (
    allow_members,
    create_workspace_blueprint,
    get_caller,
    get_workspace_id,
    redirect_to,
)
from leadlight.console.forms import Form
from leadlight.errors import InvalidFieldError

blueprint = create_workspace_blueprint("automations")

MAX_CURSOR_LENGTH = 200
SUGGESTED_MESSAGES = {
    "opening_message": "Hi! It’s yours. Which email address should I send it to?",
    "reminder_message": DEFAULT_REMINDER_MESSAGE,
    "follow_up_message": "Done, it’s in your inbox. Enjoy!",
}


@blueprint.get("/automations")
def show_automations() -> str:
    return render_template(
        "console/automations.html",
        automations=service.list_automations(get_workspace_id()),
        social=get_connections(get_workspace_id()).social,
    )


@blueprint.route("/automations/new", methods=["GET", "POST"])
def create_automation() -> ResponseReturnValue:
    require_owner(get_caller())
    form = Form(AutomationRequest, SUGGESTED_MESSAGES)
    if data := form.parse_submission():
        with form.capture_errors():
            service.create_automation(get_workspace_id(), data)
            flash(f"{data.keyword} is active.", "success")
            return redirect_to(".show_automations")
    return form.render_page("console/automation_form.html")


@blueprint.route("/automations/<uuid:automation_id>", methods=["GET", "POST"])
def edit_automation(automation_id: UUID) -> ResponseReturnValue:
    automation = service.get_automation(get_workspace_id(), automation_id)
    saved_values = {name: getattr(automation, name) for name in AutomationRequest.model_fields}
    form = Form(AutomationRequest, saved_values)
    if data := form.parse_submission():
        with form.capture_errors():
            service.update_automation(get_workspace_id(), automation_id, data)
            flash(f"{data.keyword} is saved.", "success")
            return redirect_to(".show_automations")
    return form.render_page("console/automation_form.html", automation=automation)


@blueprint.post("/automations/<uuid:automation_id>/pause")
def pause_automation(automation_id: UUID) -> ResponseReturnValue:
    service.set_automation_active(get_workspace_id(), automation_id, is_active=False)
    flash("Paused. People who have already started still get their freebie.", "success")
    return redirect_to(".show_automations")


@blueprint.post("/automations/<uuid:automation_id>/activate")
def activate_automation(automation_id: UUID) -> ResponseReturnValue:
    service.set_automation_active(get_workspace_id(), automation_id, is_active=True)
    flash("The automation is active again.", "success")
    return redirect_to(".show_automations")


@blueprint.get("/automations/stopped")
def show_stopped_conversations() -> str:
    cursor = request.args.get("cursor")
    if cursor and len(cursor) > MAX_CURSOR_LENGTH:
        raise InvalidFieldError("cursor", f"exceeds {MAX_CURSOR_LENGTH} characters")
    archived = "archived" in request.args
    page = resuming.list_stopped_conversations(get_caller(), cursor, archived)
    return render_template("console/stopped.html", page=page, archived=archived)


@blueprint.post("/automations/stopped/<uuid:conversation_id>/resume")
@allow_members
def resume_conversation(conversation_id: UUID) -> ResponseReturnValue:
    resuming.resume_automation(get_workspace_id(), conversation_id)
    flash("Automations are back on in that conversation.", "success")
    return redirect_to(".show_stopped_conversations", archived=request.args.get("archived"))
