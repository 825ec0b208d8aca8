from io import BytesIO

from PIL import Image

from tests.support.users import build_auth_headers


def encode_image(size=(40, 20), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, image_format, **save_options)
    return output.getvalue()


async def upload_file(client, user, content, *, purpose):
    return await client.post(
        "/media",
        data={"purpose": purpose},
        files={"file": ("upload", content)},
        headers=build_auth_headers(user),
    )
