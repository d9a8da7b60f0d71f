from flask import flash, g, redirect, render_template, request
from flask.typing import ResponseReturnValue

from leadlight.accounts import instagram_connection, shop_connection
from leadlight.accounts.connections import get_connections
from leadlight.accounts.service import require_owner
from leadlight.console.access import (
    create_workspace_blueprint,
    get_caller,
    get_workspace_id,
    redirect_to,
)
from leadlight.console.forms import flash_errors
from leadlight.console.tasks import backfill_conversations
from leadlight.jobs import enqueue_task

blueprint = create_workspace_blueprint("connections")


@blueprint.get("/connections")
def show_connections() -> str:
    workspace_id = get_workspace_id()
    is_owner = get_caller().is_owner
    return render_template(
        "console/connections.html",
        connections=get_connections(workspace_id),
        webhook_url=shop_connection.get_webhook_url(workspace_id),
        webhook_secret=shop_connection.find_webhook_secret(workspace_id) if is_owner else None,
    )


@blueprint.post("/connections/instagram")
def connect_instagram() -> ResponseReturnValue:
    return redirect(instagram_connection.start_authorization(get_workspace_id(), g.user.email), 303)


@blueprint.get("/connections/instagram/callback")
def finish_instagram_connection() -> ResponseReturnValue:
    require_owner(get_caller())
    state, code = request.args.get("state", ""), request.args.get("code", "")
    with flash_errors():
        account = instagram_connection.finish_authorization(
            get_workspace_id(), g.user.email, state, code
        )
        enqueue_task(backfill_conversations)
        flash(f"@{account.username} is connected. Recent DMs are on their way.", "success")
    return redirect_to(".show_connections")


@blueprint.post("/connections/instagram/disconnect")
def disconnect_instagram() -> ResponseReturnValue:
    instagram_connection.disconnect_instagram(get_workspace_id())
    flash("Instagram is disconnected.", "success")
    return redirect_to(".show_connections")


@blueprint.post("/connections/shop")
def connect_shop() -> ResponseReturnValue:
    shop_connection.connect_shop(get_workspace_id())
    flash("Your webhook is ready. Add its URL and secret to your shop.", "success")
    return redirect_to(".show_connections")


@blueprint.post("/connections/shop/rotate")
def rotate_shop_secret() -> ResponseReturnValue:
    shop_connection.rotate_webhook_secret(get_workspace_id())
    flash("The secret is replaced. Copy the new one into your shop.", "success")
    return redirect_to(".show_connections")


@blueprint.post("/connections/shop/disconnect")
def disconnect_shop() -> ResponseReturnValue:
    shop_connection.disconnect_shop(get_workspace_id())
    flash("Your shop is disconnected.", "success")
    return redirect_to(".show_connections")
