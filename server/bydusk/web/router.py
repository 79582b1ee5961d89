from typing import Literal

from fastapi import APIRouter, Response

from bydusk.web import invite_page, owner_page, status_page
from bydusk.web.rendering import redirect_to_page

router = APIRouter(include_in_schema=False)
router.include_router(invite_page.router)
router.include_router(status_page.router)
router.include_router(owner_page.router)


@router.api_route("/web/{section}/{token}/{action}", methods=["GET", "HEAD"])
async def redirect_form_url(section: Literal["invites", "status", "trips"], token: str) -> Response:
    """A rejected form leaves its URL in the address bar, which a restored tab requests by GET."""
    return redirect_to_page(f"/web/{section}/{token}")
