from leadlight.config import Settings, get_settings


def test_apple_file_lists_the_app_ids(anonymous_client, monkeypatch):
    monkeypatch.setattr(get_settings(), "apple_app_ids", ["ABCDE12345.com.leadlight.app"])

    response = anonymous_client.get("/.well-known/apple-app-site-association")

    assert response.json == {"webcredentials": {"apps": ["ABCDE12345.com.leadlight.app"]}}


def test_android_file_lists_fingerprints_in_the_required_format(app, anonymous_client, monkeypatch):
    values = get_settings().model_dump() | {"android_certificate_fingerprints": "ab" * 32}
    monkeypatch.setitem(app.extensions, "settings", Settings(**values))

    [statement] = anonymous_client.get("/.well-known/assetlinks.json").json

    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.leadlight.app",
        "sha256_cert_fingerprints": [":".join(["AB"] * 32)],
    }


def test_android_file_is_empty_without_a_fingerprint(anonymous_client):
    assert anonymous_client.get("/.well-known/assetlinks.json").json == []
