from pydantic import BaseModel


class DevLogin(BaseModel):
    display_name: str
    email: str
    description: str


TRAVELLER_LOGIN = DevLogin(
    display_name="Maya",
    email="maya@example.com",
    description="A traveller with contacts and history",
)
WATCHER_LOGIN = DevLogin(
    display_name="Sam", email="sam@example.com", description="A contact who watches Maya"
)
NEW_USER_LOGIN = DevLogin(
    display_name="Alex", email="alex@example.com", description="A new user with no contacts"
)
DEV_LOGINS = [TRAVELLER_LOGIN, WATCHER_LOGIN, NEW_USER_LOGIN]
