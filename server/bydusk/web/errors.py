from fastapi import Request
from fastapi.responses import HTMLResponse

from bydusk.web.rendering import render_page

# "/web/{page}/{token}" splits into four segments; a form's action appends a fifth.
PAGE_PATH_SEGMENT_COUNT = 4


def render_error_page(request: Request, status_code: int, message: str) -> HTMLResponse:
    if status_code == 404:
        return render_page("not_available.html", 404)
    page_path = "/".join(request.url.path.split("/")[:PAGE_PATH_SEGMENT_COUNT])
    return render_page(
        "error.html",
        status_code,
        message=message,
        page_path=page_path,
        form_path=request.url.path,
        note=getattr(request.state, "submitted_note", None),
    )
