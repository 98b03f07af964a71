from django.db import connection
from django.db.migrations.executor import MigrationExecutor

from twirl.accounts.models import User
from twirl.accounts.tests.factories import UserFactory
from twirl.media.tests.factories import MediaFactory


def migrate_to(name):
    """Return the models as of the migration. Its changes roll back with the test's transaction."""
    # PostgreSQL does not alter a table that has deferred constraint checks.
    connection.check_constraints()
    return MigrationExecutor(connection).migrate([("moderation", name)]).apps


def test_only_photos_that_awaited_their_check_become_pending(db):
    apps = migrate_to("0002_pending_photo_check")
    unchecked_user, _ = [UserFactory(profile_photo=MediaFactory()) for _ in range(2)]
    apps.get_model("moderation", "PendingPhotoCheck").objects.create(media_id=unchecked_user.profile_photo_id)

    migrate_to("0003_photo_check_flag")

    assert list(User.objects.filter(is_photo_check_pending=True)) == [unchecked_user]
