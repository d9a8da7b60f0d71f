import base64
from datetime import timedelta

import factory

from leadlight.accounts.models import (
    Role,
    ShopConnection,
    SocialAuthorization,
    SocialConnection,
    User,
    Workspace,
)
from leadlight.clock import get_current_time
from leadlight.pipeline.stages import create_system_stages
from tests.factories.base import ModelFactory


class WorkspaceFactory(ModelFactory):
    class Meta:
        model = Workspace

    name = "Maya Bakes"
    time_zone = "UTC"
    currency = "USD"

    @factory.post_generation
    def add_system_stages(self, create, extracted):
        create_system_stages(self.id)


class UserFactory(ModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda number: f"user{number}@example.com")
    name = "Maya Santos"
    password_hash = "unusable"
    role = Role.OWNER


class SocialConnectionFactory(ModelFactory):
    class Meta:
        model = SocialConnection

    account_id = factory.Sequence(lambda number: f"17841{number:012d}")
    username = "maya.bakes"
    access_token = factory.LazyAttribute(lambda connection: f"token-{connection.account_id}")
    token_expires_at = factory.LazyFunction(lambda: get_current_time() + timedelta(days=60))


class SocialAuthorizationFactory(ModelFactory):
    class Meta:
        model = SocialAuthorization

    authorized_at = factory.LazyFunction(get_current_time)


class ShopConnectionFactory(ModelFactory):
    class Meta:
        model = ShopConnection

    webhook_secret = f"whsec_{base64.b64encode(b'test-shop-webhook-secret').decode()}"
