import pytest

from leadlight.automations.keywords import contains_keyword, fold_keyword


@pytest.mark.parametrize(
    ("keyword", "text"),
    [
        ("GUIDE", "guide!!"),
        ("GUIDE", "Guíde 🙏"),
        ("GUIDE", "🙏guide🙏"),
        ("GUIDE", "ＧＵＩＤＥ"),
        ("GUIDE", "𝐆𝐔𝐈𝐃𝐄"),
        ("GUIDE", "“guide”, please"),
        ("GUIDE", "#guide"),
        ("GUIDE", "_guide_"),
        ("GUIDE", "gui\u200bde"),
        ("GUIDE", "guide™"),
        ("GUIDE", "guideください"),
        ("guía", "GUIA"),
        ("free guide", "FREE\n guide!"),
        ("гайд", "Хочу ГАЙД!"),
        ("ガイド", "ガイドをください"),
        ("ガイド", "ｶﾞｲﾄﾞ"),
        ("指南", "我想要指南。"),
        ("가이드", "가이드를 주세요"),
        ("دليل", "أريد دَليل"),
        ("गाइड", "गाइड भेजो"),
        ("🍞", "yes🍞🍞"),
        ("❤️", "❤"),
        ("👍", "👍🏽"),
    ],
)
def test_keyword_matches(keyword, text):
    assert contains_keyword(fold_keyword(text), fold_keyword(keyword))


@pytest.mark.parametrize(
    ("keyword", "text"),
    [
        ("GUIDE", "misguided"),
        ("GUIDE", "guides"),
        ("GUIDE", "guide2"),
        ("GUIDE", ""),
        ("free guide", "guide free"),
        ("гайд", "гайдлайн"),
        ("ガイド", "カイト"),
        ("गाइड", "गाइडों"),
        ("🍞", "🥖"),
        ("🇺🇸", "🇦🇺🇸🇪"),
    ],
)
def test_keyword_does_not_match(keyword, text):
    assert not contains_keyword(fold_keyword(text), fold_keyword(keyword))
