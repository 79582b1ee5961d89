import secrets

TOKEN_LENGTH = 32


def generate_token() -> str:
    """Return TOKEN_LENGTH URL-safe characters (192 random bits)."""
    return secrets.token_urlsafe(TOKEN_LENGTH * 3 // 4)
