from hayani.core.errors import InvalidInputError, PayloadTooLargeError


class PdfTooLargeError(PayloadTooLargeError):
    code = "pdf_too_large"


class ImageTooLargeError(PayloadTooLargeError):
    code = "image_too_large"


class NotPdfError(InvalidInputError):
    code = "not_pdf"


class UnreadableImageError(InvalidInputError):
    code = "unreadable_image"
