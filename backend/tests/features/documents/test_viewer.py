def test_viewer_page_connects_only_to_its_own_origin(anonymous_client):
    with anonymous_client.get("/document-viewer/index.html") as response:
        assert "connect-src 'self';" in response.headers["Content-Security-Policy"]


def test_viewer_script_has_javascript_content_type(anonymous_client):
    with anonymous_client.get("/document-viewer/viewer.mjs") as response:
        assert response.mimetype == "text/javascript"


def test_path_outside_viewer_directory_is_not_found(anonymous_client):
    assert anonymous_client.get("/document-viewer/..%2Froutes.py").status_code == 404
