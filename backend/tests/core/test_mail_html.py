from keelway.core.mail_html import render_mail_html
from tests.support.application import get_app

PUBLIC_URL = "https://keelway.example"


def render_html(subject, text):
    with get_app().app_context():
        return render_mail_html(subject, text, "en")


def test_labelled_link_to_the_server_becomes_a_button():
    url = f"{PUBLIC_URL}/join/ABCD"

    html = render_html("Join", f"Hello.\n\nOpen in Keelway:\n{url}")

    assert f'<a href="{url}"' in html
    assert ">Open in Keelway</a>" in html


def test_link_to_another_host_stays_text():
    url = f"{PUBLIC_URL}.other.example/pay"

    assert "<a " not in render_html("Message", f"Pay here:\n{url}")


def test_markup_is_escaped_and_line_breaks_are_kept():
    html = render_html("<b>", "<i>\nSecond line")

    assert "<b>" not in html
    assert "&lt;i&gt;<br>Second line" in html
