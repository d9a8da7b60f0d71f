import io

from PIL import Image


def encode_image(image_format="JPEG", size=(40, 20), mode="RGB", color="red", **options):
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def decode_image(content):
    return Image.open(io.BytesIO(content))


def post_media(client, content, **fields):
    return client.post("/media", data={"file": (io.BytesIO(content), "photo"), **fields})


def upload_image(client, **image_options):
    """Return the media key of a new image."""
    return post_media(client, encode_image(**image_options)).json["mediaKey"]
