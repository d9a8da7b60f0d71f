from uuid import UUID

from leadlight.accounts.authentication import create_authenticated_blueprint, get_caller
from leadlight.contact_lifecycle import service
from leadlight.contact_lifecycle.schemas import ContactUpdate, MergeRequest
from leadlight.contacts.schemas import ContactResponse

blueprint = create_authenticated_blueprint("contact_lifecycle")


@blueprint.patch("/contacts/<uuid:contact_id>")
@blueprint.input(ContactUpdate, arg_name="body")
@blueprint.output(ContactResponse)
@blueprint.doc(responses=[409])
def update_contact(contact_id: UUID, body: ContactUpdate) -> ContactResponse:
    return service.update_contact(get_caller(), contact_id, body)


@blueprint.post("/contacts/<uuid:contact_id>/merge")
@blueprint.input(MergeRequest, arg_name="body")
@blueprint.output(ContactResponse)
@blueprint.doc(responses=[409])
def merge_contact(contact_id: UUID, body: MergeRequest) -> ContactResponse:
    return service.merge_with_email_holder(get_caller(), contact_id, body.email)


@blueprint.delete("/contacts/<uuid:contact_id>")
@blueprint.output({}, status_code=204)
def delete_contact(contact_id: UUID) -> str:
    service.erase_contact(get_caller(), contact_id)
    return ""
