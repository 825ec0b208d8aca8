"""Re-encodes uploaded images as upright JPEG files without metadata."""

from io import BytesIO

from PIL import Image, ImageOps

from hayani.media.errors import ImageTooLargeError, UnreadableImageError
from hayani.media.models import MediaSize

MAX_IMAGE_BYTES = 2 * 1024 * 1024
MAX_IMAGE_PIXELS = 25_000_000
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]
MAX_EDGE_PIXELS = {MediaSize.ORIGINAL: 2048, MediaSize.THUMBNAIL: 480}
JPEG_QUALITY = 85


def decode_image(content: bytes, max_edge: int) -> Image.Image:
    """Return content as an upright RGB image, with any transparency flattened onto white."""
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_IMAGE_PIXELS:
            raise Image.DecompressionBombError
        # Downscaling comes first, because each later step copies the pixels.
        image.thumbnail((max_edge, max_edge), reducing_gap=1)
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"file exceeds {MAX_IMAGE_PIXELS} pixels") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnreadableImageError(f"file is not one of {ACCEPTED_FORMATS}") from error

    # A new image carries none of the original's EXIF data, which includes the GPS position.
    flattened_image = Image.new("RGB", upright_image.size, "white")
    flattened_image.paste(upright_image, mask=upright_image)
    return flattened_image


def render_image_sizes(content: bytes) -> dict[MediaSize, bytes]:
    if len(content) > MAX_IMAGE_BYTES:
        raise ImageTooLargeError(f"file has {len(content)} bytes; the limit is {MAX_IMAGE_BYTES}")
    image = decode_image(content, MAX_EDGE_PIXELS[MediaSize.ORIGINAL])
    contents_by_size = {}
    for size, max_edge in MAX_EDGE_PIXELS.items():
        image.thumbnail((max_edge, max_edge))
        output = BytesIO()
        image.save(output, "JPEG", quality=JPEG_QUALITY)
        contents_by_size[size] = output.getvalue()
    return contents_by_size
