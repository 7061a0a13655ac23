import pytest

from tests.support.application import get_app

BROWSER_ACCEPT = "text/html,application/xhtml+xml,*/*;q=0.8"


def test_browser_gets_a_translated_page_for_an_unknown_url():
    headers = {"Accept": BROWSER_ACCEPT, "Accept-Language": "pt"}

    response = get_app().test_client().get("/unknown", headers=headers)

    assert response.status_code == 404
    assert "<h1>Página não encontrada</h1>" in response.text


@pytest.mark.parametrize(
    ("path", "accept"), [("/api/v1/unknown", BROWSER_ACCEPT), ("/unknown", "*/*")]
)
def test_other_requests_get_a_json_error(path, accept):
    response = get_app().test_client().get(path, headers={"Accept": accept})

    assert (response.status_code, response.mimetype) == (404, "application/json")
