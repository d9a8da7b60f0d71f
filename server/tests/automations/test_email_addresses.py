import pytest

from leadlight.automations.email_addresses import find_email_address


@pytest.mark.parametrize(
    "text",
    [
        "it's Sam@Example.com, thanks!",
        "sam@example.com.",
        "sure...sam@example.com",
        "'sam@example.com'",
        "email:<sam@example.com>",
        "🙏sam@example.com🙏",
        "sam @ example.com",
        "sam@ example.com",
        "ｓａｍ＠ｅｘａｍｐｌｅ．ｃｏｍ",
        "メールはsam@example.comです",
        "\u200esam@example.com\u200e",
        "thanks @maya.bakes sam@example.com",
        "sam@example.com or alex@example.com",
    ],
)
def test_address_is_found_in_what_people_type(text):
    assert find_email_address(text) == "sam@example.com"


@pytest.mark.parametrize(
    ("text", "expected_address"),
    [
        ("first.last+rye@mail.example.co.uk", "first.last+rye@mail.example.co.uk"),
        ("o’brien@example.com", "o'brien@example.com"),
        ("Sam @Gmail.com", "sam@gmail.com"),
        ("sam@bäckerei.de", "sam@bäckerei.de"),
    ],
)
def test_address_is_kept_whole(text, expected_address):
    assert find_email_address(text) == expected_address


@pytest.mark.parametrize(
    "text", ["", "follow me @sam.bakes", "sam@example", "sam@example,com", "2@9.50", "@@"]
)
def test_text_without_an_address_gives_none(text):
    assert find_email_address(text) is None
