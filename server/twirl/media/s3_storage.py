from django.core.files import File
from storages.backends.s3 import S3Storage


class StreamingS3Storage(S3Storage):
    """Opens a file with one GET, for reading forward. S3Storage sends two HEADs, then downloads the whole object."""

    def _open(self, name: str, mode: str = "rb") -> File:
        response = self.bucket.meta.client.get_object(Bucket=self.bucket_name, Key=name)
        return File(response["Body"], name)
