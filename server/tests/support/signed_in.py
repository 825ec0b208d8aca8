from tests.support.users import build_auth_headers


def sign_in_client(client, user):
    """Send every later request of client as user, and return user."""
    client.headers.update(build_auth_headers(user))
    return user
