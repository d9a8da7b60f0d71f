from tests.factories.pipeline import get_stage_name
from tests.support.api_client import get_error_code, get_item_ids


def patch_contact(client, contact, **fields):
    return client.patch(f"/contacts/{contact.id}", json=fields)


def test_edited_name_is_searchable(client, social_contact):
    patch_contact(client, social_contact, name="Théo Marsh")

    assert get_item_ids(client.get("/contacts?query=theo")) == [str(social_contact.id)]


def test_omitted_field_keeps_its_value(client, email_contact):
    assert patch_contact(client, email_contact, name="Sam").json["email"] == "sam@example.com"


def test_email_is_normalised(client, social_contact):
    response = patch_contact(client, social_contact, email=" Theo@Example.COM ")

    assert response.json["email"] == "theo@example.com"


def test_invalid_email_is_named_in_the_error(client, social_contact):
    response = patch_contact(client, social_contact, email="theo@")

    assert list(response.json["error"]["fields"]) == ["email"]


def test_first_email_advances_the_lead(client, social_contact):
    patch_contact(client, social_contact, email="theo@example.com")

    assert get_stage_name(social_contact) == "Email given"


def test_email_of_another_contact_is_refused(client, social_contact, email_contact):
    response = patch_contact(client, social_contact, email=email_contact.email)

    assert (response.status_code, get_error_code(response)) == (409, "email_in_use")


def test_email_only_contact_cannot_lose_its_email(client, email_contact):
    assert get_error_code(patch_contact(client, email_contact, email=None)) == "email_required"


def test_claimed_email_can_be_dismissed(client, social_contact):
    social_contact.claimed_email = "sam@example.com"

    assert patch_contact(client, social_contact, claimedEmail=None).json["claimedEmail"] is None


def test_claimed_email_survives_another_edit(client, social_contact):
    social_contact.claimed_email = "sam@example.com"

    assert (
        patch_contact(client, social_contact, name="Sam").json["claimedEmail"] == "sam@example.com"
    )


def test_claimed_email_cannot_be_set(client, social_contact):
    response = patch_contact(client, social_contact, claimedEmail="sam@example.com")

    assert list(response.json["error"]["fields"]) == ["claimedEmail"]
