"""Validates images, removes their metadata, and scales them."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from keelway.core.errors import TooLargeError, UnsupportedFileError
from keelway.core.i18n import _

MAX_MEGAPIXELS = 100
# Pillow warns above this value, and raises above twice this value.
Image.MAX_IMAGE_PIXELS = MAX_MEGAPIXELS * 10**6

_FORMATS = ["JPEG", "PNG"]
_STORED_JPEG_QUALITY = 92
# The metadata that only describes how to display the pixels.
_DISPLAY_JPEG_SEGMENTS = (b"JFIF\0", b"ICC_PROFILE\0", b"Adobe")
_DISPLAY_PNG_KEYS = frozenset(
    {"aspect", "chromaticity", "dpi", "gamma", "icc_profile", "interlace", "srgb", "transparency"}
)


def sanitize_image(content: BinaryIO) -> BinaryIO:
    """Return the image upright and without metadata: `content` itself if it has none."""
    try:
        image = Image.open(content, formats=_FORMATS)
        if image.width * image.height > MAX_MEGAPIXELS * 10**6:
            raise _build_pixel_limit_error()
        image.load()
        return _encode_without_metadata(image) if _has_metadata(image) else content
    except Image.DecompressionBombError as error:
        raise _build_pixel_limit_error() from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedFileError(
            "damaged_image", _("This image is damaged or incomplete, so it can’t be opened.")
        ) from error


def scale_image(content: BinaryIO, max_side_px: int) -> Image.Image:
    """Return an RGB image within `max_side_px`, with any transparency drawn on white."""
    image: Image.Image = Image.open(content, formats=_FORMATS)
    if image.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256).convert("L")
    elif image.mode in ("1", "P") or "transparency" in image.info:
        image = image.convert("RGBA")
    image.thumbnail((max_side_px, max_side_px))
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")


def _has_metadata(image: Image.Image) -> bool:
    if isinstance(image, JpegImageFile):
        return not all(data.startswith(_DISPLAY_JPEG_SEGMENTS) for _marker, data in image.applist)
    return bool(image.info.keys() - _DISPLAY_PNG_KEYS or getattr(image, "private_chunks", None))


def _encode_without_metadata(image: Image.Image) -> BinaryIO:
    ImageOps.exif_transpose(image, in_place=True)
    image.info = {key: value for key, value in image.info.items() if key in _DISPLAY_PNG_KEYS}
    output = BytesIO()
    # Phones write multi-picture JPEGs, whose `format` is "MPO".
    if isinstance(image, JpegImageFile):
        icc_profile = image.info.get("icc_profile")
        image.save(output, "JPEG", quality=_STORED_JPEG_QUALITY, icc_profile=icc_profile)
    else:
        image.save(output, "PNG")
    return output


def _build_pixel_limit_error() -> TooLargeError:
    return TooLargeError(
        "too_many_pixels",
        _("This image is too large. The limit is {limit} megapixels.", limit=MAX_MEGAPIXELS),
    )
